import { type Accessor, Primitive } from '@gltf-transform/core';
import type { Transform } from '@gltf-transform/extensions';
import { Matrix3, Vector2 } from 'three';
import { extractMesh } from '../geometry/mesh.ts';
import { weldIndices } from '../geometry/weld.ts';
import type { Mesh } from '../sourceModel.ts';
import { getBaseColor } from './readGltfMaterials.ts';

const { TRIANGLES, TRIANGLE_STRIP, TRIANGLE_FAN } = Primitive.Mode;

/** Copies the first `size` components of each element, decoding normalized integers. */
function readAccessor(accessor: Accessor, size: number): Float32Array {
  const source = accessor.getArray();
  if (source instanceof Float32Array && accessor.getElementSize() === size) return source.slice();
  const values = new Float32Array(accessor.getCount() * size);
  const element: number[] = [];
  for (let index = 0; index < accessor.getCount(); index += 1) {
    accessor.getElement(index, element);
    for (let axis = 0; axis < size; axis += 1) values[index * size + axis] = element[axis];
  }
  return values;
}

function readTriangleIndices(primitive: Primitive, vertexCount: number): Uint32Array {
  const source = primitive.getIndices()?.getArray();
  const indices = source ? new Uint32Array(source) : new Uint32Array(vertexCount).map((_, index) => index);
  if (indices.some((index) => index >= vertexCount))
    throw new Error(`an index exceeds vertexCount ${vertexCount}`);
  if (primitive.getMode() === TRIANGLES) return indices.subarray(0, indices.length - (indices.length % 3));
  const triangles = Array.from(indices.subarray(2), (last, start) => {
    if (primitive.getMode() === TRIANGLE_FAN) return [indices[0], indices[start + 1], last];
    return start % 2
      ? [indices[start + 1], indices[start], last]
      : [indices[start], indices[start + 1], last];
  });
  return Uint32Array.from(triangles.flat());
}

/** Reads the UV set of the base colour texture with KHR_texture_transform applied, which AR ignores. */
function readUvs(primitive: Primitive): Float32Array | undefined {
  const material = primitive.getMaterial();
  const textureInfo = material && getBaseColor(material).textureInfo;
  if (!textureInfo) return undefined;
  const transform = textureInfo.getExtension<Transform>('KHR_texture_transform');
  const accessor = primitive.getAttribute(
    `TEXCOORD_${transform?.getTexCoord() ?? textureInfo.getTexCoord()}`,
  );
  if (!accessor) return undefined;
  const uvs = readAccessor(accessor, 2);
  if (!transform) return uvs;
  const matrix = new Matrix3()
    .makeTranslation(...transform.getOffset())
    .multiply(new Matrix3().makeRotation(-transform.getRotation()))
    .multiply(new Matrix3().makeScale(...transform.getScale()));
  const uv = new Vector2();
  for (let offset = 0; offset < uvs.length; offset += 2) {
    uv.fromArray(uvs, offset).applyMatrix3(matrix).toArray(uvs, offset);
  }
  return uvs;
}

/** Returns the primitive's triangles in its node's frame, or null for points and lines. */
export function readGltfPrimitive(primitive: Primitive): Mesh | null {
  const positions = primitive.getAttribute('POSITION');
  if (!positions || ![TRIANGLES, TRIANGLE_STRIP, TRIANGLE_FAN].includes(primitive.getMode())) return null;
  const colors = primitive.getAttribute('COLOR_0');
  const mesh: Mesh = {
    positions: new Float64Array(readAccessor(positions, 3)),
    indices: readTriangleIndices(primitive, positions.getCount()),
    uvs: readUvs(primitive),
    colors: colors ? readAccessor(colors, 3) : undefined,
  };
  // Primitives may share one vertex buffer, whose other vertices would distort the bounds.
  // Without normals most vertices are repeats, which every later step would pay for.
  return mesh.indices.length > 0 ? extractMesh(mesh, weldIndices(mesh)) : null;
}
