import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { radii, shadows, spacing } from './theme';
import { createThemedStyles } from './useTheme';

interface CardProps extends ViewProps {
  /** False for content that reaches the card's edges, such as a picture or list rows. */
  isPadded?: boolean;
}

export function Card({ isPadded = true, style, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, isPadded && styles.padded, style]} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: { backgroundColor: colors.surface, borderRadius: radii.lg, overflow: 'hidden', ...shadows.card },
  padded: { padding: spacing.lg, gap: spacing.md },
}));
