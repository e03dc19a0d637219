import { Color, Matrix4, SRGBColorSpace } from 'three';
import * as webIfc from 'web-ifc';
import { computeBounds, transformMesh } from '../geometry/mesh.ts';
import { DEFAULT_MATERIAL, type Mesh, type SourceMaterial, type SourceModel } from '../sourceModel.ts';
import { classifyIfcElement, type IfcElement } from './classifyIfcElement.ts';
import { assertTriangleCount } from './limits.ts';

interface IfcFile {
  api: webIfc.IfcAPI;
  modelId: number;
}

type IfcLine = Partial<Record<'Name' | 'LongName' | 'PredefinedType', { value?: string } | null>>;

interface AggregationLine {
  RelatingObject: { value: number };
  RelatedObjects: { value: number }[];
}

/** Volumes that describe the design but are not built. */
const VIRTUAL_TYPE_PATTERN =
  /^Ifc(Space|SpatialZone|ExternalSpatial|Opening|Virtual|Annotation|Grid|Building$)/i;
/** web-ifc interleaves position and normal. */
const VERTEX_STRIDE = 6;

function readElement({ api, modelId }: IfcFile, id: number): IfcElement {
  const line = api.GetLine(modelId, id) as IfcLine;
  return {
    id,
    typeName: api.GetNameFromTypeCode(api.GetLineType(modelId, id) as number),
    name: line.LongName?.value || line.Name?.value || '',
    predefinedType: line.PredefinedType?.value ?? '',
  };
}

function readAssemblyIds({ api, modelId }: IfcFile): Map<number, number> {
  const assemblyIds = new Map<number, number>();
  for (const id of api.GetLineIDsWithType(modelId, webIfc.IFCRELAGGREGATES)) {
    const { RelatingObject, RelatedObjects } = api.GetLine(modelId, id) as AggregationLine;
    for (const member of RelatedObjects) assemblyIds.set(member.value, RelatingObject.value);
  }
  return assemblyIds;
}

/** The placement matrix also converts the file's unit to metres and its Z axis to Y. */
function readMesh({ api, modelId }: IfcFile, placed: webIfc.PlacedGeometry): Mesh {
  const geometry = api.GetGeometry(modelId, placed.geometryExpressID);
  const vertices = api.GetVertexArray(geometry.GetVertexData(), geometry.GetVertexDataSize());
  const indices = api.GetIndexArray(geometry.GetIndexData(), geometry.GetIndexDataSize());
  geometry.delete();
  const positions = new Float64Array(vertices.length / 2);
  for (let offset = 0; offset < positions.length; offset += 1) {
    positions[offset] = vertices[Math.floor(offset / 3) * VERTEX_STRIDE + (offset % 3)];
  }
  const mesh = { positions, indices };
  transformMesh(mesh, new Matrix4().fromArray(placed.flatTransformation));
  return mesh;
}

function listPlacedGeometries({ geometries }: webIfc.FlatMesh): webIfc.PlacedGeometry[] {
  return Array.from({ length: geometries.size() }, (_, index) => geometries.get(index));
}

/** Revit exports a wall or floor without a material as 50% grey, which makes an interior dark. */
function isRevitDefaultGrey(channels: number[]): boolean {
  return channels.every((channel) => Math.abs(channel - 0.5) < 1 / 255);
}

function createMaterial({ x: red, y: green, z: blue, w: opacity }: webIfc.Color): SourceMaterial {
  if (isRevitDefaultGrey([red, green, blue])) return { ...DEFAULT_MATERIAL, opacity, needsRepair: false };
  const { r, g, b } = new Color().setRGB(red, green, blue, SRGBColorSpace);
  return { ...DEFAULT_MATERIAL, color: [r, g, b], opacity, needsRepair: false };
}

function readModel(file: IfcFile): SourceModel {
  const model: SourceModel = { parts: [], rooms: [], hasExplicitFrame: true, warnings: [] };
  const assemblyIds = readAssemblyIds(file);
  let triangleCount = 0;
  file.api.StreamAllMeshes(file.modelId, (flatMesh) => {
    const element = readElement(file, flatMesh.expressID);
    if (VIRTUAL_TYPE_PATTERN.test(element.typeName)) return;
    const assemblyId = assemblyIds.get(element.id);
    const classification = classifyIfcElement(
      element,
      assemblyId ? readElement(file, assemblyId) : undefined,
    );
    for (const placed of listPlacedGeometries(flatMesh)) {
      const mesh = readMesh(file, placed);
      triangleCount += mesh.indices.length / 3;
      assertTriangleCount(triangleCount);
      const material = createMaterial(placed.color);
      model.parts.push({ ...mesh, ...classification, material, bounds: computeBounds(mesh) });
    }
  });
  file.api.StreamAllMeshesWithTypes(file.modelId, [webIfc.IFCSPACE], (flatMesh) => {
    const { name } = readElement(file, flatMesh.expressID);
    for (const placed of listPlacedGeometries(flatMesh))
      model.rooms.push({ ...readMesh(file, placed), name });
  });
  return model;
}

export async function readIfc(bytes: Uint8Array): Promise<SourceModel> {
  // web-ifc accepts a truncated file and returns the part of the house that it reached.
  if (!Buffer.from(bytes.subarray(-4096)).includes('END-ISO-10303-21')) {
    throw new Error('the file is truncated: END-ISO-10303-21 is missing');
  }
  const api = new webIfc.IfcAPI();
  await api.Init();
  api.SetLogLevel(webIfc.LogLevel.LOG_LEVEL_OFF);
  const modelId = api.OpenModel(bytes);
  if (modelId < 0) throw new Error('FILE_SCHEMA is not IFC2X3, IFC4 or IFC4X3');
  try {
    return readModel({ api, modelId });
  } finally {
    api.CloseModel(modelId);
  }
}
