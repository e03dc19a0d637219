import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from './AppText';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  containerStyle?: StyleProp<ViewStyle>;
}

/** A form control with its label above and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  containerStyle,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  useAnnouncement(error);
  return (
    <View style={[styles.field, containerStyle]}>
      <AppText variant="label">{label}</AppText>
      {children}
      {error ? (
        <AppText role="alert" variant="caption" color="danger">
          {error}
        </AppText>
      ) : (
        hint !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {hint}
          </AppText>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
