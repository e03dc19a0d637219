import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { radii, spacing, tones, type Tone } from './theme';
import { useTheme } from './useTheme';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** Actions shown under the message. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Notice({
  message,
  title,
  tone = 'accent',
  icon,
  children,
  style,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  const isError = tone === 'danger';
  useAnnouncement(isError ? message : null);
  return (
    <View
      role={isError ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[background] }, style]}
    >
      <Icon name={icon ?? (isError ? 'alert-circle' : 'information-circle')} color={foreground} />
      <View style={styles.content}>
        {title !== undefined && (
          <AppText variant="label" color={foreground}>
            {title}
          </AppText>
        )}
        <AppText variant="caption" color={foreground}>
          {message}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md, borderRadius: radii.md },
  content: { flex: 1, gap: 2, justifyContent: 'center' },
});
