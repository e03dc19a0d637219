import { Color, DoubleSide, MeshLambertMaterial, type MeshStandardMaterial } from 'three';

/** Neutral tone mapping subtracts the sheen of a glossy shader. Without this, dark surfaces turn black. */
const SHEEN_COLOR = new Color().setScalar(0.025);

// A clipped wall is a hollow shell. Darkening its inside near the cut makes it read as solid.
const CUT_SHADER_CHUNK = `
  #if NUM_CLIPPING_PLANES > 0
    float depthBelowCutM = clippingPlanes[0].w - dot(vClipPosition, clippingPlanes[0].xyz);
    if (depthBelowCutM < (gl_FrontFacing ? 0.04 : 0.6)) outgoingLight = vec3(0.07, 0.075, 0.085);
  #endif
  #include <opaque_fragment>`;

/** Lambert shading costs a fraction of the standard model, and building materials are matte. */
export function createHouseMaterial(source: MeshStandardMaterial): MeshLambertMaterial {
  const material = new MeshLambertMaterial({
    color: source.color,
    emissive: SHEEN_COLOR,
    map: source.map,
    vertexColors: source.vertexColors,
    alphaTest: source.alphaTest,
    side: DoubleSide,
    clipShadows: true,
  });
  material.onBeforeCompile = (shader) => {
    shader.fragmentShader = shader.fragmentShader.replace('#include <opaque_fragment>', CUT_SHADER_CHUNK);
  };
  return material;
}
