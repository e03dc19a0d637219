import { InstancedMesh, Mesh, Texture, type Material, type Object3D } from 'three';

function disposeMaterial(material: Material): void {
  for (const value of Object.values(material)) {
    if (value instanceof Texture) value.dispose();
  }
  material.dispose();
}

/** Releases the GPU buffers, programs and textures of `root` and its descendants. */
export function disposeObject(root: Object3D): void {
  root.traverse((object) => {
    if (!(object instanceof Mesh)) return;
    object.geometry.dispose();
    disposeMaterial(object.material);
    if (object instanceof InstancedMesh) object.dispose();
  });
}
