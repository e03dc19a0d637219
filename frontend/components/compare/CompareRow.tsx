import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, createThemedStyles, Icon, radii, spacing } from '../ui';

interface CompareRowProps {
  label: string;
  /** One for each model. A string gets the table's text style. */
  cells: ReactNode[];
  bestIndexes?: number[];
}

export function CompareRow({ label, cells, bestIndexes = [] }: CompareRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="group" aria-label={label} style={styles.row}>
      <AppText variant="caption" color="textSecondary" style={styles.label}>
        {label}
      </AppText>
      <View style={styles.cells}>
        {cells.map((cell, index) => {
          const isBest = bestIndexes.includes(index);
          return (
            <View key={index} testID="compare-cell" style={[styles.cell, isBest && styles.bestCell]}>
              {typeof cell === 'string' ? (
                <AppText
                  variant={cells.length > 2 ? 'label' : 'subheading'}
                  color={isBest ? 'success' : 'text'}
                  isTabular
                  style={styles.value}
                >
                  {cell}
                </AppText>
              ) : (
                cell
              )}
              {isBest && (
                <View accessible role="img" aria-label={t('compare.best')} style={styles.bestMark}>
                  <Icon name="checkmark-circle" size={16} color="success" />
                </View>
              )}
            </View>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    gap: 2,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  label: { marginLeft: spacing.sm },
  cells: { flexDirection: 'row', gap: spacing.xs },
  cell: { flex: 1, paddingHorizontal: spacing.sm, paddingVertical: 6, borderRadius: radii.sm },
  bestCell: { backgroundColor: colors.successTint },
  value: { flexShrink: 1 },
  bestMark: {
    position: 'absolute',
    top: -6,
    right: -2,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
