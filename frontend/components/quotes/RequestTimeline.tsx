import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import type { RequestItem } from '../../services/quotes/requestItems';
import { AppText, createThemedStyles, radii, spacing } from '../ui';

interface TimelineStep {
  name: 'sent' | 'contacted' | 'closed' | 'withdrawn';
  /** Null for a step that is still ahead. */
  time: string | null;
}

function getSteps({ status, createdAt, contactedAt, closedAt, withdrawnAt }: RequestItem): TimelineStep[] {
  const sent: TimelineStep = { name: 'sent', time: createdAt };
  const closed: TimelineStep = { name: 'closed', time: closedAt };
  if (status === 'withdrawn') return [sent, { name: 'withdrawn', time: withdrawnAt }];
  if (status === 'closed' && !contactedAt) return [sent, closed];
  return [sent, { name: 'contacted', time: contactedAt }, closed];
}

export function RequestTimeline({ request }: { request: RequestItem }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const styles = useStyles();
  const steps = getSteps(request).map((step) => ({
    ...step,
    label: t(`quotes.timeline.${step.name}`),
    date: step.time && formatDate(step.time),
  }));
  const description = steps.flatMap(({ label, date }) => (date ? [`${label}: ${date}`] : [])).join('. ');
  return (
    <View accessible role="img" aria-label={description} style={styles.timeline}>
      {steps.map(({ name, label, date }) => (
        <View key={name} style={styles.step}>
          <View
            style={[
              styles.bar,
              date !== null && (request.status === 'withdrawn' ? styles.endedBar : styles.reachedBar),
            ]}
          />
          <AppText variant="caption" color={date ? 'text' : 'textSecondary'} maxFontSizeMultiplier={1.3}>
            {label}
          </AppText>
          {date !== null && (
            <AppText variant="micro" color="textSecondary">
              {date}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  timeline: { flexDirection: 'row', gap: spacing.xs },
  step: { flex: 1 },
  bar: { height: 5, marginBottom: 6, borderRadius: radii.pill, backgroundColor: colors.surfaceMuted },
  reachedBar: { backgroundColor: colors.accent },
  endedBar: { backgroundColor: colors.outline },
}));
