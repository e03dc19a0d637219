import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Card } from './Card';
import { spacing } from './theme';

/** A card of `ListRow`s under an optional title. */
export function ListGroup({ title, children }: { title?: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <AppText role="heading" variant="label" color="textSecondary" style={styles.title}>
          {title}
        </AppText>
      )}
      <Card isPadded={false}>
        <View style={styles.rows}>{children}</View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  title: { marginLeft: spacing.lg },
  // Moves the last row's separator outside the card, which clips it.
  rows: { marginBottom: -1 },
});
