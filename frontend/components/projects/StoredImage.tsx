import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { useFileUri } from '../../hooks/useFileUri';
import type { StoragePath } from '../../native/adapters/files';

interface StoredImageProps extends Pick<ImageProps, 'style' | 'contentFit' | 'contentPosition'> {
  path: StoragePath;
  /** Omitted for a decorative picture. */
  label?: string;
}

export function StoredImage({ path, label, ...imageProps }: StoredImageProps): ReactElement {
  const uri = useFileUri(path);
  // A disk cache would keep a copy of a private photo after its project is deleted.
  return (
    <Image
      source={uri}
      recyclingKey={path}
      cachePolicy="memory"
      accessible={label !== undefined}
      accessibilityLabel={label ?? ''}
      {...imageProps}
    />
  );
}
