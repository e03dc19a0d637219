import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

export function VideoPreview({ uri }: { uri: string }): ReactElement {
  const player = useVideoPlayer(uri);
  return <VideoView player={player} contentFit="contain" nativeControls style={styles.video} />;
}

const styles = StyleSheet.create({ video: { width: '100%', height: '100%' } });
