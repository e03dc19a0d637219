import type { ReactElement } from 'react';
import { AppText, Header, Screen } from '../components/ui';
import { useModel } from '../hooks/catalog/useModel';
import type { ScreenProps } from '../navigation/routes';

export function ModelDetailScreen({ route }: ScreenProps<'ModelDetail'>): ReactElement {
  const { data: model } = useModel(route.params.modelId);
  return (
    <Screen header={<Header title={model?.name ?? ''} />}>
      <AppText>{model?.description}</AppText>
    </Screen>
  );
}
