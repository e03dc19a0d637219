import type { Node } from '@gltf-transform/core';
import type { InstancedMesh } from '@gltf-transform/extensions';
import { Matrix4, Quaternion, Vector3 } from 'three';
import { classifyNode, type NamedNode } from '../classify/classifyNode.ts';
import { parseRoomName } from '../classify/roleKeywords.ts';
import { sumBy } from '../collections.ts';
import { computeBounds, transformMesh } from '../geometry/mesh.ts';
import { DEFAULT_MATERIAL, type SourceModel } from '../sourceModel.ts';
import { assertTriangleCount } from './limits.ts';
import { type FindFile, parseGltf } from './parseGltf.ts';
import { readGltfMaterials } from './readGltfMaterials.ts';
import { readGltfPrimitive } from './readGltfPrimitive.ts';

interface MeshNode {
  node: Node;
  lineage: NamedNode[];
}

function listMeshNodes(rootNodes: Node[]): MeshNode[] {
  const meshNodes: MeshNode[] = [];
  let nodeCount = 0;
  const visitNode = (node: Node, ancestors: NamedNode[]): void => {
    nodeCount += 1;
    const lineage = [
      { id: nodeCount, name: node.getName() || node.getMesh()?.getName() || '' },
      ...ancestors,
    ];
    if (node.getMesh()) meshNodes.push({ node, lineage });
    for (const child of node.listChildren()) visitNode(child, lineage);
  };
  for (const node of rootNodes) visitNode(node, []);
  return meshNodes;
}

function getInstancing(node: Node): InstancedMesh | null {
  return node.getExtension<InstancedMesh>('EXT_mesh_gpu_instancing');
}

function countInstances(node: Node): number {
  return getInstancing(node)?.listAttributes()[0]?.getCount() ?? 1;
}

function countNodeTriangles(node: Node): number {
  const cornerCount = sumBy(
    node.getMesh()?.listPrimitives() ?? [],
    (primitive) => (primitive.getIndices() ?? primitive.getAttribute('POSITION'))?.getCount() ?? 0,
  );
  return (cornerCount / 3) * countInstances(node);
}

function listInstanceMatrices(node: Node): Matrix4[] {
  const worldMatrix = new Matrix4().fromArray(node.getWorldMatrix());
  return Array.from({ length: countInstances(node) }, (_, index) => {
    const readElement = (semantic: string, identity: number[]): number[] =>
      getInstancing(node)?.getAttribute(semantic)?.getElement(index, identity) ?? identity;
    return new Matrix4()
      .compose(
        new Vector3().fromArray(readElement('TRANSLATION', [0, 0, 0])),
        new Quaternion().fromArray(readElement('ROTATION', [0, 0, 0, 1])),
        new Vector3().fromArray(readElement('SCALE', [1, 1, 1])),
      )
      .premultiply(worldMatrix);
  });
}

export async function readGltf(
  bytes: Uint8Array,
  isBinary: boolean,
  findFile: FindFile,
): Promise<SourceModel> {
  const document = await parseGltf(bytes, isBinary, findFile);
  const root = document.getRoot();
  const meshNodes = listMeshNodes((root.getDefaultScene() ?? root.listScenes().at(0))?.listChildren() ?? []);
  assertTriangleCount(sumBy(meshNodes, ({ node }) => countNodeTriangles(node)));

  const { materials, warnings } = await readGltfMaterials(document);
  // glTF prescribes metres and Y up, but exporters often write their own, so neither is trusted.
  const model: SourceModel = { parts: [], rooms: [], hasExplicitFrame: false, warnings };
  for (const { node, lineage } of meshNodes) {
    const roomName = parseRoomName(lineage[0].name);
    for (const primitive of node.getMesh()?.listPrimitives() ?? []) {
      const localMesh = readGltfPrimitive(primitive);
      if (!localMesh) continue;
      const gltfMaterial = primitive.getMaterial();
      const material = (gltfMaterial && materials.get(gltfMaterial)) ?? DEFAULT_MATERIAL;
      const classification = classifyNode(lineage, gltfMaterial?.getName() ?? '');
      for (const matrix of listInstanceMatrices(node)) {
        const mesh = {
          ...localMesh,
          positions: localMesh.positions.slice(),
          indices: localMesh.indices.slice(),
        };
        transformMesh(mesh, matrix);
        if (roomName) model.rooms.push({ ...mesh, name: roomName });
        else model.parts.push({ ...mesh, ...classification, material, bounds: computeBounds(mesh) });
      }
    }
  }
  return model;
}
