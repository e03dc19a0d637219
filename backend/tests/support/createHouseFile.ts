import { Document, NodeIO } from '@gltf-transform/core';
import { BoxGeometry } from 'three';

type Triple = [number, number, number];

/** A GLB file of a flat-roofed house whose outer walls measure 12 m by 8 m. */
export async function createHouseFile({
  unitsPerMetre = 1,
  hasRoof = true,
  roofName = 'Roof',
} = {}): Promise<Buffer> {
  const document = new Document();
  const buffer = document.createBuffer();
  const scene = document.createScene();

  function addBox(name: string, size: Triple, center: Triple) {
    const box = new BoxGeometry(...size)
      .translate(...center)
      .scale(unitsPerMetre, unitsPerMetre, unitsPerMetre)
      .toNonIndexed();
    const positions = document
      .createAccessor()
      .setType('VEC3')
      .setArray(Float32Array.from(box.attributes.position.array))
      .setBuffer(buffer);
    const mesh = document
      .createMesh()
      .addPrimitive(document.createPrimitive().setAttribute('POSITION', positions));
    scene.addChild(document.createNode(name).setMesh(mesh));
  }

  addBox('Floor', [12, 0.2, 8], [0, 0.1, 0]);
  addBox('Front wall', [12, 2.6, 0.2], [0, 1.5, 3.9]);
  addBox('Back wall', [12, 2.6, 0.2], [0, 1.5, -3.9]);
  addBox('Left wall', [0.2, 2.6, 8], [-5.9, 1.5, 0]);
  addBox('Right wall', [0.2, 2.6, 8], [5.9, 1.5, 0]);
  if (hasRoof) addBox(roofName, [13, 0.2, 9], [0, 2.9, 0]);
  return Buffer.from(await new NodeIO().writeBinary(document));
}
