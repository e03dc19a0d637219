import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ModelDetail } from '../../types/catalog';
import { Button, radii, Sheet } from '../ui';
import type { ButtonProps } from '../ui/Button';
import { FloorPlanViewer } from './FloorPlanViewer';

/** Opens the plan in a sheet, for a screen whose 3D file did not load. */
export function FloorPlanButton({
  model,
  ...buttonProps
}: { model: ModelDetail } & Pick<ButtonProps, 'size' | 'style'>): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label={t('modelDetail.floorPlan')}
        icon="grid-outline"
        variant="secondary"
        onPress={() => setIsOpen(true)}
        {...buttonProps}
      />
      <Sheet title={t('modelDetail.floorPlan')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <View style={styles.plan}>
          <FloorPlanViewer model={model} />
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  plan: { aspectRatio: 1, borderRadius: radii.md, overflow: 'hidden' },
});
