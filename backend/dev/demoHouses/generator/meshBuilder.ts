import { BoxGeometry, type BufferGeometry, LatheGeometry, Matrix4, Triangle, Vector2, Vector3 } from 'three';
import { RoundedBoxGeometry } from 'three/addons/geometries/RoundedBoxGeometry.js';
import type { Rectangle } from './houseDesign.ts';
import type { MaterialName } from './materials.ts';
import { TEXTURE_SIZE_M } from './textures.ts';

export type Point = readonly [x: number, y: number, z: number];

/** Non-indexed triangles of one node with one material. */
export interface MeshPart {
  nodeName: string;
  material: MaterialName;
  positions: number[];
  normals: number[];
  uvs: number[];
}

const UP = new Vector3(0, 1, 0);
const UNIT_BOX = new BoxGeometry().toNonIndexed();

/** Appends shapes to one node, in a local frame. Derived builders share the same parts. */
export class MeshBuilder {
  constructor(
    readonly parts = new Map<string, MeshPart>(),
    private readonly nodeName = 'House',
    private readonly transform = new Matrix4(),
  ) {}

  selectNode(nodeName: string): MeshBuilder {
    return new MeshBuilder(this.parts, nodeName, this.transform);
  }

  /** Selects a new numbered node, because the floor plan draws one symbol per node. */
  selectNewNode(namePrefix: string): MeshBuilder {
    return this.selectNode(`${namePrefix} ${this.parts.size}`);
  }

  /** Translates the frame to `origin`, turns it about Y, then tilts it about its own X. */
  moveFrame(origin: Point, yawRad = 0, pitchRad = 0): MeshBuilder {
    const transform = this.transform
      .clone()
      .multiply(new Matrix4().makeRotationY(yawRad).setPosition(...origin))
      .multiply(new Matrix4().makeRotationX(pitchRad));
    return new MeshBuilder(this.parts, this.nodeName, transform);
  }

  addPrism(material: MaterialName, [minX, minZ, maxX, maxZ]: Rectangle, bottomM: number, topM: number): void {
    const baseCenter: Point = [(minX + maxX) / 2, bottomM, (minZ + maxZ) / 2];
    this.addBox(material, baseCenter, [maxX - minX, topM - bottomM, maxZ - minZ]);
  }

  addBox(material: MaterialName, [x, y, z]: Point, size: Point): void {
    this.addGeometry(material, UNIT_BOX, new Matrix4().makeScale(...size).setPosition(x, y + size[1] / 2, z));
  }

  addRoundedBox(material: MaterialName, [x, y, z]: Point, size: Point, radiusM = 0.06): void {
    const geometry = new RoundedBoxGeometry(...size, 1, radiusM);
    this.addGeometry(material, geometry, new Matrix4().setPosition(x, y + size[1] / 2, z));
  }

  /** Revolves `profile`, listed from the bottom up, about the vertical through `baseCenter`. */
  addLathe(material: MaterialName, baseCenter: Point, profile: [radiusM: number, heightM: number][]): void {
    const points = profile.map(([radiusM, heightM]) => new Vector2(radiusM, heightM));
    const segmentCount = profile.some(([radiusM]) => radiusM > 0.15) ? 24 : 14;
    const geometry = new LatheGeometry(points, segmentCount).toNonIndexed();
    this.addGeometry(material, geometry, new Matrix4().setPosition(...baseCenter));
  }

  /** A rectangular section between the centres of its two ends. */
  addBeam(material: MaterialName, start: Point, end: Point, widthM: number, heightM = widthM): void {
    const startPoint = new Vector3(...start);
    const endPoint = new Vector3(...end);
    const transform = new Matrix4()
      .lookAt(startPoint, endPoint, UP)
      .scale(new Vector3(widthM, heightM, startPoint.distanceTo(endPoint)))
      .setPosition(startPoint.lerp(endPoint, 0.5));
    this.addGeometry(material, UNIT_BOX, transform);
  }

  /** A convex polygon, counter-clockwise as seen from its visible side. */
  addPolygon(material: MaterialName, points: Point[]): void {
    const vertices = points.map((point) => new Vector3(...point).applyMatrix4(this.transform));
    for (let index = 2; index < vertices.length; index++) {
      this.addTriangle(material, [vertices[0], vertices[index - 1], vertices[index]]);
    }
  }

  private addGeometry(material: MaterialName, geometry: BufferGeometry, localTransform: Matrix4): void {
    const transform = this.transform.clone().multiply(localTransform);
    const { position, normal } = geometry.attributes;
    for (let first = 0; first < position.count; first += 3) {
      const indices = [first, first + 1, first + 2];
      this.addTriangle(
        material,
        indices.map((index) => new Vector3().fromBufferAttribute(position, index).applyMatrix4(transform)),
        indices.map((index) =>
          new Vector3().fromBufferAttribute(normal, index).transformDirection(transform),
        ),
      );
    }
  }

  /** Texture coordinates are a planar projection at true scale: U is horizontal and V runs up the face. */
  private addTriangle(material: MaterialName, vertices: Vector3[], normals?: Vector3[]): void {
    const triangle = new Triangle(vertices[0], vertices[1], vertices[2]);
    if (triangle.getArea() < 1e-9) return;
    const faceNormal = triangle.getNormal(new Vector3());
    const uAxis =
      Math.abs(faceNormal.y) > 0.999 ? new Vector3(0, 0, 1) : UP.clone().cross(faceNormal).normalize();
    const vAxis = faceNormal.clone().cross(uAxis);
    const key = `${this.nodeName}/${material}`;
    const part = this.parts.get(key) ?? {
      nodeName: this.nodeName,
      material,
      positions: [],
      normals: [],
      uvs: [],
    };
    this.parts.set(key, part);
    vertices.forEach((vertex, index) => {
      const normal = normals?.[index] ?? faceNormal;
      part.positions.push(vertex.x, vertex.y, vertex.z);
      part.normals.push(normal.x, normal.y, normal.z);
      part.uvs.push(vertex.dot(uAxis) / TEXTURE_SIZE_M, vertex.dot(vAxis) / TEXTURE_SIZE_M);
    });
  }
}
