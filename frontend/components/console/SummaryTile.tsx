import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PressableScale } from '../interactive/PressableScale';
import { AppText, Card, Icon, IconTile, Row, Skeleton, spacing, type IconName } from '../ui';

interface SummaryTileProps {
  icon: IconName;
  title: string;
  /** Undefined while loading. */
  summary: string | undefined;
  hasFailed: boolean;
  isHighlighted?: boolean;
  onPress: () => void;
}

export function SummaryTile({
  icon,
  title,
  summary,
  hasFailed,
  isHighlighted,
  onPress,
}: SummaryTileProps): ReactElement {
  return (
    <PressableScale
      aria-label={[title, summary].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.tile}
    >
      <Card style={styles.card}>
        <Row isSpaced style={styles.icons}>
          <IconTile icon={icon} size={44} />
          <Icon name="chevron-forward" size={18} color="outline" />
        </Row>
        <AppText variant="subheading">{title}</AppText>
        {summary === undefined ? (
          !hasFailed && <Skeleton width="60%" height={20} />
        ) : (
          <AppText variant="label" color={isHighlighted ? 'accent' : 'textSecondary'}>
            {summary}
          </AppText>
        )}
      </Card>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  card: { flexGrow: 1, gap: 0 },
  icons: { marginBottom: spacing.md },
});
