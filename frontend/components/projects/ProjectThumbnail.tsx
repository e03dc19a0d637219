import type { ReactElement } from 'react';
import type { Project } from '../../types/project';
import { createThemedStyles, RemoteImage } from '../ui';
import { StoredImage } from './StoredImage';

/** The house on the plot, or the model's cover for a project without a thumbnail. */
export function ProjectThumbnail({ project }: { project: Project }): ReactElement {
  const styles = useStyles();
  const { thumbnail } = project.imagePaths;
  const { url, blurhash } = project.model.coverImage;
  return thumbnail ? (
    <StoredImage path={thumbnail} style={styles.image} />
  ) : (
    <RemoteImage url={url} blurhash={blurhash} style={styles.image} />
  );
}

const useStyles = createThemedStyles((colors) => ({
  image: { width: '100%', aspectRatio: 3 / 2, backgroundColor: colors.surfaceMuted },
}));
