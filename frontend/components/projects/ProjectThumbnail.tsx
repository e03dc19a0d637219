import type { ReactElement } from 'react';
import type { ImageStyle, StyleProp } from 'react-native';
import type { Project } from '../../types/project';
import { RemoteImage } from '../ui';
import { StoredImage } from './StoredImage';

/** The camera aims at the ground, so the house stands above the middle of the portrait capture. */
const HOUSE_POSITION = { top: '36%', left: '50%' } as const;

/** The house on the plot, or the model's cover for a project without a thumbnail. */
export function ProjectThumbnail({
  project,
  style,
}: {
  project: Project;
  style: StyleProp<ImageStyle>;
}): ReactElement {
  const { thumbnail } = project.imagePaths;
  const { url, blurhash } = project.model.coverImage;
  return thumbnail ? (
    <StoredImage path={thumbnail} contentPosition={HOUSE_POSITION} style={style} />
  ) : (
    <RemoteImage url={url} blurhash={blurhash} style={style} />
  );
}
