import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FloorPlanViewer } from '../components/modelDetail/FloorPlanViewer';
import { Header, Screen } from '../components/ui';
import { useModel } from '../hooks/catalog/useModel';
import { useBottomInset } from '../hooks/useBottomInset';
import type { ScreenProps } from '../navigation/routes';

/** Opens only from Model detail, which has loaded the model. */
export function FloorPlanScreen({ route }: ScreenProps<'FloorPlan'>): ReactElement {
  const { data: model } = useModel(route.params.modelId);
  const bottomInset = useBottomInset();
  return (
    <Screen isScrollable={false} header={<Header title={model?.name ?? ''} />}>
      <View style={[styles.plan, { marginBottom: bottomInset }]}>
        {model && <FloorPlanViewer model={model} />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ plan: { flex: 1 } });
