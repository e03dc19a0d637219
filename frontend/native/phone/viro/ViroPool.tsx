import { ViroBox, ViroNode, ViroPolyline, ViroQuad } from '@reactvision/react-viro';
import { Fragment, memo, type ReactElement } from 'react';
import type { Pool } from '../../../../backend/src/rules/pool';
import { getPoolToPlot } from '../../../geometry/frames';
import { COPING_HEIGHT_M, COPING_WIDTH_M } from '../../../geometry/poolPlacement';
import { toViroPose } from './viroConversions';
import { FACE_UP, getMaterials, NO_SHADOW_BIT_MASK, RENDERING_ORDER } from './viroMaterials';

type PoolSize = Pick<Pool, 'widthM' | 'lengthM' | 'depthM'>;

const WATER_Y = -0.15;
/** Keeps the nodes mounted while there is no pool. */
const HIDDEN_POOL: Pool = { widthM: 1, lengthM: 1, depthM: 1, offsetX: 0, offsetZ: 0, rotationDeg: 0 };

/** One wall at -Z of its own frame, `distanceM` from the centre. */
function PoolSide({
  spanM,
  distanceM,
  depthM,
}: {
  spanM: number;
  distanceM: number;
  depthM: number;
}): ReactElement {
  const outerDistanceM = distanceM + COPING_WIDTH_M;
  return (
    <Fragment>
      <ViroQuad
        position={[0, -depthM / 2, -distanceM]}
        scale={[spanM, depthM, 1]}
        materials={getMaterials('liner')}
        renderingOrder={RENDERING_ORDER.poolBasin}
        shadowCastingBitMask={NO_SHADOW_BIT_MASK}
      />
      {/* Faces outwards and writes only depth, so the basin is visible through its opening alone. */}
      <ViroQuad
        position={[0, -depthM / 2, -outerDistanceM]}
        rotation={[0, 180, 0]}
        scale={[spanM + 2 * COPING_WIDTH_M, depthM, 1]}
        materials={getMaterials('depthOnly')}
        renderingOrder={RENDERING_ORDER.poolMask}
        shadowCastingBitMask={NO_SHADOW_BIT_MASK}
      />
      <ViroBox
        position={[0, COPING_HEIGHT_M / 2, -distanceM - COPING_WIDTH_M / 2]}
        scale={[spanM + 2 * COPING_WIDTH_M, COPING_HEIGHT_M, COPING_WIDTH_M]}
        materials={getMaterials('coping')}
      />
    </Fragment>
  );
}

const PoolBasin = memo(function PoolBasin({
  widthM,
  lengthM,
  depthM,
  isOverlapping,
}: PoolSize & { isOverlapping: boolean }): ReactElement {
  const x = widthM / 2 + COPING_WIDTH_M;
  const z = lengthM / 2 + COPING_WIDTH_M;
  return (
    <Fragment>
      {[0, 90, 180, 270].map((yawDeg) => (
        <ViroNode key={yawDeg} rotation={[0, yawDeg, 0]}>
          <PoolSide
            spanM={yawDeg % 180 === 0 ? widthM : lengthM}
            distanceM={(yawDeg % 180 === 0 ? lengthM : widthM) / 2}
            depthM={depthM}
          />
        </ViroNode>
      ))}
      <ViroQuad
        position={[0, -depthM, 0]}
        rotation={FACE_UP}
        scale={[widthM, lengthM, 1]}
        materials={getMaterials('liner')}
        renderingOrder={RENDERING_ORDER.poolBasin}
        shadowCastingBitMask={NO_SHADOW_BIT_MASK}
      />
      <ViroQuad
        position={[0, WATER_Y, 0]}
        rotation={FACE_UP}
        scale={[widthM, lengthM, 1]}
        materials={getMaterials('water')}
        shadowCastingBitMask={NO_SHADOW_BIT_MASK}
      />
      <ViroPolyline
        visible={isOverlapping}
        position={[0, COPING_HEIGHT_M, 0]}
        points={[
          [-x, 0, -z],
          [x, 0, -z],
          [x, 0, z],
          [-x, 0, z],
          [-x, 0, -z],
        ]}
        thickness={0.12}
        materials={getMaterials('overlap')}
        renderingOrder={RENDERING_ORDER.overlay}
        shadowCastingBitMask={NO_SHADOW_BIT_MASK}
      />
    </Fragment>
  );
});

export function ViroPool({
  pool,
  isOverlapping,
}: {
  pool: Pool | null;
  isOverlapping: boolean;
}): ReactElement {
  const drawnPool = pool ?? HIDDEN_POOL;
  const { widthM, lengthM, depthM } = drawnPool;
  return (
    <ViroNode viroTag="pool" visible={pool !== null} {...toViroPose(getPoolToPlot(drawnPool))}>
      <PoolBasin widthM={widthM} lengthM={lengthM} depthM={depthM} isOverlapping={isOverlapping} />
    </ViroNode>
  );
}
