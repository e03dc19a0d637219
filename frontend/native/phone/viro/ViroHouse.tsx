import { Viro3DObject, ViroNode, ViroPolygon, ViroPolyline } from '@reactvision/react-viro';
import { Fragment, memo, type ReactElement } from 'react';
import { getModelToPlot } from '../../../geometry/frames';
import type { GroundPoint } from '../../../geometry/types';
import type { ArHouse, ArScene, ArViewProps } from '../../adapters/ar';
import { toViroPose } from './viroConversions';
import { FACE_UP, getMaterials, NO_SHADOW_BIT_MASK, RENDERING_ORDER } from './viroMaterials';

type HouseLoadProps = Pick<ArViewProps, 'onHouseLoad'>;

/** Memoized, because Viro reloads a file whenever it receives `source`. Each object is an only child. */
const HouseFiles = memo(function HouseFiles({
  house,
  onHouseLoad,
}: HouseLoadProps & { house: ArHouse | null }): ReactElement {
  return (
    <Fragment>
      <ViroNode>
        {house && (
          <Viro3DObject
            type="GLB"
            source={{ uri: house.modelUri }}
            onLoadEnd={() => onHouseLoad('loaded')}
            onError={() => onHouseLoad('failed')}
          />
        )}
      </ViroNode>
      <ViroNode>
        {house?.glassUri ? (
          <Viro3DObject
            type="GLB"
            source={{ uri: house.glassUri }}
            renderingOrder={RENDERING_ORDER.overlay}
            shadowCastingBitMask={NO_SHADOW_BIT_MASK}
          />
        ) : null}
      </ViroNode>
    </Fragment>
  );
});

const FootprintOutline = memo(function FootprintOutline({
  polygon,
}: {
  polygon: GroundPoint[];
}): ReactElement {
  return (
    <Fragment>
      <ViroPolygon
        rotation={FACE_UP}
        vertices={polygon.map(({ x, z }) => [x, -z])}
        holes={[]}
        materials={getMaterials('outlineFill')}
        renderingOrder={RENDERING_ORDER.translucent}
        shadowCastingBitMask={NO_SHADOW_BIT_MASK}
      />
      <ViroPolyline
        points={[...polygon, polygon[0]].map(({ x, z }) => [x, 0.02, z])}
        thickness={0.08}
        materials={getMaterials('outline')}
        shadowCastingBitMask={NO_SHADOW_BIT_MASK}
      />
    </Fragment>
  );
});

export function ViroHouse({ scene, onHouseLoad }: HouseLoadProps & { scene: ArScene }): ReactElement {
  return (
    <ViroNode viroTag="house" {...toViroPose(getModelToPlot(scene.placement))}>
      <ViroNode viroTag="houseFiles" visible={scene.isHouseVisible}>
        <HouseFiles house={scene.house} onHouseLoad={onHouseLoad} />
      </ViroNode>
      <ViroNode viroTag="outline" visible={scene.isOutlineVisible}>
        <FootprintOutline polygon={scene.footprintPolygon} />
      </ViroNode>
    </ViroNode>
  );
}
