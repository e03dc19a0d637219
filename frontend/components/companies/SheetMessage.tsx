import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, type IconName, IconTile, Row, type Tone } from '../ui';

interface SheetMessageProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** The action. */
  children: ReactNode;
}

/** An empty or error state that fits in the collapsed sheet. */
export function SheetMessage({ icon, tone, title, message, children }: SheetMessageProps): ReactElement {
  return (
    <Card>
      <Row gap="md" style={styles.summary}>
        <IconTile icon={icon} tone={tone} size={44} />
        <View style={styles.texts}>
          <AppText role="heading" variant="subheading">
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {message}
          </AppText>
        </View>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ summary: { alignItems: 'flex-start' }, texts: { flex: 1, gap: 2 } });
