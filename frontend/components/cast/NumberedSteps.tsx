import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Card, createThemedStyles, radii, Row, spacing } from '../ui';

export function NumberedSteps({ steps }: { steps: string[] }): ReactElement {
  const styles = useStyles();
  return (
    <Card>
      <View style={styles.steps}>
        {steps.map((step, index) => (
          <Row key={step} gap="md">
            <View style={styles.number}>
              <AppText variant="label" color="onAccentTint">
                {index + 1}
              </AppText>
            </View>
            <AppText style={styles.text}>{step}</AppText>
          </Row>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  steps: { gap: spacing.md },
  number: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accentTint,
  },
  text: { flex: 1 },
}));
