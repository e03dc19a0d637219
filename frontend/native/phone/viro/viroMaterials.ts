import { ViroMaterials } from '@reactvision/react-viro';

// Native code reads `colorWriteMask` as an array and ignores the typed key `colorWritesMask`.
const depthOnlyMaterial = { lightingModel: 'Constant' as const, colorWriteMask: ['None'] };

const materials = {
  depthOnly: depthOnlyMaterial,
  outline: { lightingModel: 'Constant', diffuseColor: '#FFFFFF', cullMode: 'None' },
  outlineFill: {
    lightingModel: 'Constant',
    diffuseColor: '#2563EB59',
    blendMode: 'Alpha',
    cullMode: 'None',
    writesToDepthBuffer: false,
  },
  overlap: {
    lightingModel: 'Constant',
    diffuseColor: '#EF2B2B',
    cullMode: 'None',
    readsFromDepthBuffer: false,
  },
  marker: { lightingModel: 'Constant', diffuseColor: '#F59E0B' },
  coping: { lightingModel: 'Lambert', diffuseColor: '#E7E1D5' },
  liner: { lightingModel: 'Lambert', diffuseColor: '#A5DCEB' },
  water: {
    lightingModel: 'Blinn',
    diffuseColor: '#1FA3D1A6',
    blendMode: 'Alpha',
    writesToDepthBuffer: false,
  },
} as const;

ViroMaterials.createMaterials(materials);

export function getMaterials(name: keyof typeof materials): string[] {
  return [name];
}

/** The mask must precede the basin that it hides, and translucent surfaces follow all opaque ones. */
export const RENDERING_ORDER = { poolMask: -2, poolBasin: -1, translucent: 1, overlay: 2 } as const;

/** A node whose `shadowCastingBitMask` shares no bit with the sun's default influence mask of 1. */
export const NO_SHADOW_BIT_MASK = 2;

/** Turns a quad or polygon, which Viro builds in the XY plane, to face upwards. */
export const FACE_UP: [number, number, number] = [-90, 0, 0];
