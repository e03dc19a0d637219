import { ViroARImageMarker, ViroARTrackingTargets } from '@reactvision/react-viro';
import { type ReactElement, useEffect, useId, useState } from 'react';
import type { ArViewProps } from '../../adapters/ar';
import { fromViroPose, type ViroVector } from './viroConversions';

interface ViroImageTargetProps extends Pick<ArViewProps, 'onImageTargetFound'> {
  uri: string;
  widthM: number;
}

export function ViroImageTarget({
  uri,
  widthM,
  onImageTargetFound,
}: ViroImageTargetProps): ReactElement | null {
  // A platform reports each target once per session, so every search registers a new name.
  const targetName = useId();
  const [isRegistered, setIsRegistered] = useState(false);

  useEffect(() => {
    ViroARTrackingTargets.createTargets({
      [targetName]: { source: { uri }, physicalWidth: widthM, orientation: 'Up' },
    });
    // The marker fails if it mounts before native code has received the target.
    const timer = setTimeout(() => setIsRegistered(true));
    return () => {
      clearTimeout(timer);
      ViroARTrackingTargets.deleteTarget(targetName);
    };
  }, [targetName, uri, widthM]);

  const reportAnchor = ({ position, rotation }: { position: ViroVector; rotation: ViroVector }): void =>
    onImageTargetFound(fromViroPose(position, rotation));

  return isRegistered ? (
    <ViroARImageMarker target={targetName} onAnchorFound={reportAnchor} onAnchorUpdated={reportAnchor} />
  ) : null;
}
