import { ViroAmbientLight, ViroDirectionalLight, ViroNode, ViroQuad } from '@reactvision/react-viro';
import type { ReactElement } from 'react';
import { fitShadowBox } from '../../../geometry/shadowBox';
import type { ArScene } from '../../adapters/ar';
import { toViroVector } from './viroConversions';
import { FACE_UP, NO_SHADOW_BIT_MASK, RENDERING_ORDER } from './viroMaterials';

/** Viro's unit of intensity puts neutral white light at 1000. */
const INTENSITY = { sun: 1400, indoors: 900, day: 450, night: 150 };
const SHADOW_MAP_SIZE_PX = 2048;
const SHADOW_BIAS_M = 0.05;
/** Avoids depth fighting with a slab that lies at ground level. */
const SHADOW_RECEIVER_Y = 0.01;

export function ViroSunlight({ scene }: { scene: ArScene }): ReactElement {
  const { sunDirection, placement } = scene;
  const isSunUp = sunDirection.y > 0;
  const shadowBox = fitShadowBox(scene.houseSize, placement, sunDirection);
  const outdoorIntensity = isSunUp ? INTENSITY.day : INTENSITY.night;

  return (
    <ViroNode>
      <ViroAmbientLight intensity={scene.isViewerInside ? INTENSITY.indoors : outdoorIntensity} />
      <ViroDirectionalLight
        direction={[-sunDirection.x, -sunDirection.y, -sunDirection.z]}
        intensity={isSunUp ? INTENSITY.sun : 0}
        castsShadow
        shadowOpacity={isSunUp ? 0.6 : 0}
        shadowMapSize={SHADOW_MAP_SIZE_PX}
        shadowOrthographicPosition={toViroVector(shadowBox.position)}
        shadowOrthographicSize={shadowBox.sizeM}
        shadowNearZ={shadowBox.nearM}
        shadowFarZ={shadowBox.farM}
        shadowBias={SHADOW_BIAS_M / (shadowBox.farM - shadowBox.nearM)}
      />
      <ViroQuad
        arShadowReceiver
        visible={isSunUp && scene.isHouseVisible}
        position={[placement.offsetX, SHADOW_RECEIVER_Y, placement.offsetZ]}
        rotation={FACE_UP}
        scale={[2 * shadowBox.farM, 2 * shadowBox.farM, 1]}
        renderingOrder={RENDERING_ORDER.translucent}
        shadowCastingBitMask={NO_SHADOW_BIT_MASK}
      />
    </ViroNode>
  );
}
