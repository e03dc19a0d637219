import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatSunDuration } from '../../utils/sunHoursText';
import { AppText, type ColorName, Row, useTheme } from '../ui';

interface SeriesValueProps {
  label: string;
  color: ColorName;
  /** Undefined while it is being calculated. */
  minutes: number | undefined;
}

/** A chart's legend entry, with the series' value at the selection. */
export function SeriesValue({ label, color, minutes }: SeriesValueProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible>
      <Row gap="xs">
        <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
      </Row>
      <AppText variant="subheading" isTabular>
        {minutes === undefined ? '…' : formatSunDuration(minutes)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ swatch: { width: 10, height: 10, borderRadius: 3 } });
