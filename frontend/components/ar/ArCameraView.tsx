import { useIsFocused } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useArSession } from '../../contexts/ArSessionContext';
import { useDeviceAdapters } from '../../contexts/DeviceAdaptersContext';
import { useArGesture } from '../../hooks/ar/useArGesture';
import { useArViewEvents } from '../../hooks/ar/useArViewEvents';

/** The AR view, mounted once per visit, under a transparent layer that reads the gestures. */
export const ArCameraView = memo(function ArCameraView(): ReactElement {
  const { ar } = useDeviceAdapters();
  const { sceneStore, viewRef } = useArSession();
  const isFocused = useIsFocused();
  const events = useArViewEvents();
  const gesture = useArGesture();

  return (
    <View style={StyleSheet.absoluteFill}>
      <ar.View ref={viewRef} sceneStore={sceneStore} isActive={isFocused} {...events} />
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      </GestureDetector>
    </View>
  );
});
