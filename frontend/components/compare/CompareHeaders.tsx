import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ModelSummary } from '../../types/catalog';
import { PressableScale } from '../interactive/PressableScale';
import { AppText, createThemedStyles, radii, RemoteImage, spacing } from '../ui';

export function CompareHeaders({ models }: { models: ModelSummary[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.headers}>
      {models.map(({ id, name, coverImage }) => (
        <PressableScale
          key={id}
          aria-label={t('compare.openModel', { name })}
          onPress={() => navigation.navigate('ModelDetail', { modelId: id })}
          style={styles.header}
        >
          <RemoteImage url={coverImage.thumbnailUrl} blurhash={coverImage.blurhash} style={styles.picture} />
          <AppText variant="label" color="accent" numberOfLines={2} style={styles.name}>
            {name}
          </AppText>
        </PressableScale>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The padding and gap line each header up with its column in `CompareRow`.
  headers: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  header: { flex: 1, gap: 6, paddingHorizontal: 2 },
  picture: { width: '100%', aspectRatio: 3 / 2, borderRadius: radii.md },
  name: { marginLeft: 6 },
}));
