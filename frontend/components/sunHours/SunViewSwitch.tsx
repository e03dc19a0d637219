import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SegmentedControl } from '../ui';
import type { SunView } from './sunStudy';

const VIEWS: SunView[] = ['day', 'year', 'orientation'];

interface SunViewSwitchProps {
  view: SunView;
  onChange: (view: SunView) => void;
}

export function SunViewSwitch({ view, onChange }: SunViewSwitchProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('sunHours.view')}
      options={VIEWS.map((value) => ({ value, label: t(`sunHours.views.${value}`) }))}
      value={view}
      onChange={onChange}
      style={styles.control}
    />
  );
}

const styles = StyleSheet.create({ control: { flexShrink: 1 } });
