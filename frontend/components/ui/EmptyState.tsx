import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Entrance } from '../interactive/Entrance';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { PictureStack } from './PictureStack';
import { spacing, type Tone } from './theme';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** Shows pictures of houses with the icon. For a first use, not for a failure. */
  hasPictures?: boolean;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  hasPictures,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Entrance style={styles.container}>
      {hasPictures ? <PictureStack icon={icon} /> : <IconTile icon={icon} tone={tone} size={80} />}
      <View style={styles.texts}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        )}
      </View>
      <View style={styles.actions}>{children}</View>
    </Entrance>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  texts: { gap: spacing.sm, maxWidth: 320 },
  actions: { gap: spacing.sm, minWidth: 200, maxWidth: 320 },
});
