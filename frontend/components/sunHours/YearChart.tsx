import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { formatSunDuration } from '../../utils/sunHoursText';
import { PressableScale } from '../interactive/PressableScale';
import { AppText, type ColorName, createThemedStyles, spacing, typography, useTheme } from '../ui';

const PLOT_HEIGHT = 96;
const AXIS_WIDTH = 30;
const GRID_STEP_MINUTES = 4 * 60;
/** Keeps a month without sun visible as a mark on the baseline. */
const MIN_BAR_HEIGHT = 2;

export interface YearSeries {
  label: string;
  color: ColorName;
  /** One value for each month; undefined while they are being calculated. */
  minutes: number[] | undefined;
}

interface YearChartProps {
  dates: string[];
  /** The longest day. The scale ends above it, so that it stays fixed while the house turns. */
  maxMinutes: number;
  series: YearSeries[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** A column of bars for each month. A column's label reads its values to a screen reader. */
export function YearChart({
  dates,
  maxMinutes,
  series,
  selectedIndex,
  onSelect,
}: YearChartProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { colors } = useTheme();
  const styles = useStyles();
  const months = useMemo(
    () => dates.map((date) => ({ name: formatDate(date, 'LLLL'), initial: formatDate(date, 'LLLLL') })),
    [dates, formatDate],
  );
  const gridStepCount = Math.ceil(maxMinutes / GRID_STEP_MINUTES);
  const gridMinutes = Array.from({ length: gridStepCount + 1 }, (_, index) => index * GRID_STEP_MINUTES);
  const toHeight = (minutes: number): number => (PLOT_HEIGHT * minutes) / (gridStepCount * GRID_STEP_MINUTES);

  function describeMonth(index: number): string {
    const values = series.flatMap(({ label, minutes }) =>
      minutes ? `${label} ${formatSunDuration(minutes[index])}` : [],
    );
    return `${months[index].name}: ${values.join(', ')}`;
  }

  return (
    <View>
      {gridMinutes.map((minutes) => (
        <View key={minutes} aria-hidden style={[styles.gridRow, { top: PLOT_HEIGHT - toHeight(minutes) }]}>
          <AppText variant="micro" color="textSecondary" allowFontScaling={false} style={styles.axisLabel}>
            {formatSunDuration(minutes)}
          </AppText>
          <View style={styles.gridLine} />
        </View>
      ))}
      <View role="radiogroup" aria-label={t('sunHours.year.label')} style={styles.columns}>
        {months.map(({ name, initial }, index) => (
          <PressableScale
            key={name}
            role="radio"
            aria-label={describeMonth(index)}
            aria-checked={index === selectedIndex}
            onPress={() => onSelect(index)}
            style={[styles.column, index === selectedIndex && styles.selectedColumn]}
          >
            <View style={styles.bars}>
              {series.map(({ label, color, minutes }) => (
                <View
                  key={label}
                  style={[
                    styles.bar,
                    {
                      height: Math.max(MIN_BAR_HEIGHT, toHeight(minutes?.[index] ?? 0)),
                      backgroundColor: colors[color],
                    },
                  ]}
                />
              ))}
            </View>
            <AppText
              variant="micro"
              color={index === selectedIndex ? 'onAccentTint' : 'textSecondary'}
              align="center"
            >
              {initial.toUpperCase()}
            </AppText>
          </PressableScale>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  gridRow: { position: 'absolute', left: 0, right: 0, flexDirection: 'row', alignItems: 'center' },
  axisLabel: { width: AXIS_WIDTH },
  gridLine: { flex: 1, height: StyleSheet.hairlineWidth, backgroundColor: colors.outline, opacity: 0.4 },
  columns: { flexDirection: 'row', marginLeft: AXIS_WIDTH },
  // The top padding aligns the bars with the grid lines, which are centred on their labels.
  column: {
    flex: 1,
    gap: spacing.xs,
    paddingTop: typography.micro.lineHeight / 2,
    paddingBottom: spacing.xs,
    borderRadius: 6,
  },
  selectedColumn: { backgroundColor: colors.accentTint },
  bars: {
    height: PLOT_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: 1,
    paddingHorizontal: spacing.xs,
  },
  bar: { flex: 1, maxWidth: 14, borderTopLeftRadius: 3, borderTopRightRadius: 3 },
}));
