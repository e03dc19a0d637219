import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useModelList } from '../../hooks/catalog/useModelList';
import { createThemedStyles, radii, RemoteImage, Row } from '../ui';

const SLOT_INDEXES = [0, 1, 2];

/** Cover pictures of a company's first models. It shares its query with the company's profile. */
export function CompanyModelStrip({
  companyId,
  modelCount,
}: {
  companyId: string;
  modelCount: number;
}): ReactElement {
  const styles = useStyles();
  const models = useModelList({ companyId }).data?.models;
  return (
    <Row aria-hidden>
      {SLOT_INDEXES.map((index) => {
        const image = models?.[index]?.coverImage;
        return (
          <View key={index} style={[styles.slot, index < modelCount && styles.filledSlot]}>
            {image && <RemoteImage url={image.thumbnailUrl} blurhash={image.blurhash} style={styles.image} />}
          </View>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  slot: { flex: 1, aspectRatio: 3 / 2, borderRadius: radii.sm, overflow: 'hidden' },
  filledSlot: { backgroundColor: colors.surfaceMuted },
  image: { width: '100%', height: '100%' },
}));
