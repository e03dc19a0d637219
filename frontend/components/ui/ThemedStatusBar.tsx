import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTheme } from './useTheme';

/** The status bar that mounted last wins, so an opaque overlay mounts this to undo the camera view's white one. */
export function ThemedStatusBar(): ReactElement {
  return <StatusBar style={useTheme().isDark ? 'light' : 'dark'} />;
}
