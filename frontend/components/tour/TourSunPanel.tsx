import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SunTime } from '../../geometry/plotTime';
import type { Project } from '../../types/project';
import { SunPanel } from '../sun/SunPanel';
import { SunHoursScope } from '../sunHours/SunHoursScope';
import { SunHoursView } from '../sunHours/SunHoursView';
import type { SunStudy, SunView } from '../sunHours/sunStudy';
import { SunViewSwitch } from '../sunHours/SunViewSwitch';
import { spacing } from '../ui';
import { UnsavedHeading } from './UnsavedHeading';

interface TourSunPanelProps {
  /** As it is stored now. */
  project: Project;
  version: Project['model']['version'];
  study: SunStudy;
  onTimeChange: (time: SunTime) => void;
  onHeadingChange: (headingDeg: number) => void;
}

export function TourSunPanel({ project, ...hoursProps }: TourSunPanelProps): ReactElement {
  const { study, onTimeChange, onHeadingChange } = hoursProps;
  const [view, setView] = useState<SunView>('day');
  const hours = <SunHoursView view={view} {...hoursProps} />;

  return (
    <View style={styles.panel}>
      <SunViewSwitch view={view} onChange={setView} />
      {view === 'day' ? (
        <SunPanel location={study.location} time={study.time} onTimeChange={onTimeChange} hours={hours} />
      ) : (
        hours
      )}
      {study.placement.headingDeg !== project.headingDeg && (
        <UnsavedHeading
          project={project}
          headingDeg={study.placement.headingDeg}
          onReset={() => onHeadingChange(project.headingDeg)}
        />
      )}
      <SunHoursScope />
    </View>
  );
}

const styles = StyleSheet.create({ panel: { gap: spacing.sm } });
