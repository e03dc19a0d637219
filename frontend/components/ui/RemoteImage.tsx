import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { resolveFileUrl } from '../../services/apiClient';

const FADE_DURATION_MS = 200;

interface RemoteImageProps extends Pick<ImageProps, 'style' | 'contentFit' | 'priority'> {
  /** As the API returns it. */
  url: string;
  blurhash?: string;
  /** A smaller copy that is probably cached; it replaces `blurhash` as the placeholder. */
  placeholderUrl?: string;
  /** Omitted for a decorative picture. */
  label?: string;
  headers?: Record<string, string>;
}

export function RemoteImage({
  url,
  blurhash,
  placeholderUrl,
  label,
  headers,
  ...imageProps
}: RemoteImageProps): ReactElement {
  return (
    <Image
      source={{ uri: resolveFileUrl(url), headers }}
      placeholder={placeholderUrl ? resolveFileUrl(placeholderUrl) : blurhash && { blurhash }}
      placeholderContentFit="cover"
      recyclingKey={url}
      transition={FADE_DURATION_MS}
      accessible={label !== undefined}
      accessibilityLabel={label ?? ''}
      {...imageProps}
    />
  );
}
