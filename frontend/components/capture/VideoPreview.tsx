import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

export function VideoPreview({ uri }: { uri: string }): ReactElement {
  const player = useVideoPlayer(uri);
  // The review covers the AR view, and Android does not order two overlapping SurfaceViews.
  return (
    <VideoView
      player={player}
      surfaceType="textureView"
      contentFit="contain"
      nativeControls
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({ video: { width: '100%', height: '100%' } });
