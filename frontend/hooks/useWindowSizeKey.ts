import { useWindowDimensions } from 'react-native';

/** A React key for a carousel, which keeps its first measurement and so must remount when the window resizes. */
export function useWindowSizeKey(): string {
  const { width, height } = useWindowDimensions();
  return `${width}x${height}`;
}
