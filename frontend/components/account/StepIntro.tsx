import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Entrance } from '../interactive/Entrance';
import { AppText, radii, spacing } from '../ui';

export const INTRO_PICTURE_STYLE = { width: 216, height: 144, borderRadius: radii.lg };

export interface StepIntroProps {
  picture?: ReactNode;
  title: string;
  message: ReactNode;
}

export function StepIntro({ picture, title, message }: StepIntroProps): ReactElement {
  return (
    <Entrance style={styles.intro}>
      {picture}
      <AppText role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
    </Entrance>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.sm },
  title: { marginTop: spacing.sm },
});
