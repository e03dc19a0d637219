import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { addFavorite, removeFavorite, useIsFavorite } from '../../stores/favoritesStore';
import type { ModelSummary } from '../../types/catalog';
import { IconButton } from '../ui';

export function FavoriteButton({
  model,
  style,
}: {
  model: ModelSummary;
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  const { t } = useTranslation();
  const isFavorite = useIsFavorite(model.id);
  return (
    <IconButton
      icon={isFavorite ? 'heart' : 'heart-outline'}
      iconColor={isFavorite ? 'favorite' : 'text'}
      label={t(isFavorite ? 'catalog.unsaveModel' : 'catalog.saveModel', { name: model.name })}
      onPress={() => (isFavorite ? removeFavorite(model.id) : addFavorite(model))}
      style={style}
    />
  );
}
