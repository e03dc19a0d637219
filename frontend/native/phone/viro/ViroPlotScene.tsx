import {
  type ViroAnchor,
  ViroARScene,
  ViroARTrackingReasonConstants,
  ViroBox,
  ViroNode,
  ViroTrackingStateConstants,
} from '@reactvision/react-viro';
import { createContext, type ReactElement, use } from 'react';
import { useStore } from 'zustand';
import type { ArViewProps, TrackingState } from '../../adapters/ar';
import { ViroHouse } from './ViroHouse';
import { ViroImageTarget } from './ViroImageTarget';
import { ViroPool } from './ViroPool';
import { ViroSunlight } from './ViroSunlight';
import { fromViroVector, toViroPose } from './viroConversions';
import { getMaterials } from './viroMaterials';

type SceneProps = Omit<ArViewProps, 'ref' | 'isActive'>;

/** The navigator instantiates the scene itself and cannot pass it changing props. */
export const ScenePropsContext = createContext<SceneProps | null>(null);

const MARKER_HEIGHT_M = 0.8;

function toTrackingState(
  state: ViroTrackingStateConstants,
  reason: ViroARTrackingReasonConstants,
): TrackingState {
  if (state === ViroTrackingStateConstants.TRACKING_NORMAL) return 'normal';
  if (reason === ViroARTrackingReasonConstants.TRACKING_REASON_EXCESSIVE_MOTION) return 'excessiveMotion';
  if (reason === ViroARTrackingReasonConstants.TRACKING_REASON_INSUFFICIENT_FEATURES)
    return 'insufficientFeatures';
  return state === ViroTrackingStateConstants.TRACKING_LIMITED ? 'limited' : 'unavailable';
}

/**
 * The only component that renders during a gesture. Its tree is fixed and toggles `visible`,
 * because Viro on iOS can crash when a child in the middle of a list is removed.
 * It is one node, because Android anchors each direct child of the scene separately.
 */
function PlotNode({ sceneStore, onHouseLoad }: Pick<SceneProps, 'sceneStore' | 'onHouseLoad'>): ReactElement {
  const scene = useStore(sceneStore);
  return (
    <ViroNode viroTag="plot" {...toViroPose(scene.plotToSession)}>
      <ViroSunlight scene={scene} />
      <ViroHouse scene={scene} onHouseLoad={onHouseLoad} />
      <ViroPool pool={scene.pool} isOverlapping={scene.isPoolOverlapping} />
      {[scene.markers.at(0), scene.markers.at(1)].map((marker, index) => (
        <ViroBox
          key={index}
          visible={marker !== undefined}
          position={[marker?.x ?? 0, MARKER_HEIGHT_M / 2, marker?.z ?? 0]}
          scale={[0.05, MARKER_HEIGHT_M, 0.05]}
          materials={getMaterials('marker')}
        />
      ))}
    </ViroNode>
  );
}

export function ViroPlotScene(): ReactElement {
  const props = use(ScenePropsContext);
  if (!props) throw new Error('ViroPlotScene must be rendered inside ScenePropsContext');
  const imageTarget = useStore(props.sceneStore, (scene) => scene.imageTarget);

  const reportPlane = (anchor: ViroAnchor): void => {
    if (
      anchor.type !== 'plane' ||
      anchor.alignment === 'Vertical' ||
      anchor.alignment === 'HorizontalDownward'
    )
      return;
    props.onPlaneDetected({
      id: anchor.anchorId,
      y: anchor.position[1],
      areaM2: (anchor.width ?? 0) * (anchor.height ?? 0),
    });
  };

  return (
    <ViroARScene
      anchorDetectionTypes={['planesHorizontal']}
      onAnchorFound={reportPlane}
      onAnchorUpdated={reportPlane}
      onTrackingUpdated={(state, reason) => props.onTrackingChange(toTrackingState(state, reason))}
      onCameraTransformUpdate={({ position, forward, up }) =>
        props.onCameraPose({
          position: fromViroVector(position),
          forward: fromViroVector(forward),
          up: fromViroVector(up),
        })
      }
    >
      <PlotNode sceneStore={props.sceneStore} onHouseLoad={props.onHouseLoad} />
      {imageTarget && <ViroImageTarget {...imageTarget} onImageTargetFound={props.onImageTargetFound} />}
    </ViroARScene>
  );
}
