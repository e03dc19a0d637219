import {
  composeTransforms,
  invertTransform,
  type RigidTransform,
  transformCameraPose,
  transformDirection,
  transformPoint,
} from '../../../geometry/frames';
import type { GroundPoint } from '../../../geometry/types';
import { addPoints } from '../../../geometry/vectors';
import { EYE_HEIGHT_M } from '../../../geometry/walking';
import type { ArHouse, ArViewHandle, ArViewProps } from '../../../native/adapters/ar';
import { decodeBrowserTexture } from '../../../receiver/decodeBrowserTexture';
import { loadHouse } from '../../../scene/loadHouse';
import { createCanvasCapture } from './canvasCapture';
import { findImageTarget, rememberPhotographedGround } from './imageTargets';
import { walkWithKey } from './keyboardWalking';
import { createSceneProbe, type SceneProbe } from './sceneProbe';
import { simulatedDevice } from './simulatedDevice';
import { SimulatorRenderer } from './SimulatorRenderer';

declare global {
  interface Window {
    /** Present while the simulator is on screen. */
    sceneProbe?: SceneProbe;
  }
}

type SessionProps = Omit<ArViewProps, 'ref' | 'isActive'>;

const DETECTION_INTERVAL_MS = 1500;

async function readBytes(uri: string): Promise<ArrayBuffer> {
  return (await fetch(uri)).arrayBuffer();
}

/** One AR session: it reports the simulated device in a session frame that starts where the device is. */
export class SimulatedSession {
  readonly handle: ArViewHandle;
  private readonly renderer: SimulatorRenderer;
  private readonly startPosition: GroundPoint = simulatedDevice.getState().position;
  private readonly cleanups: (() => void)[];
  private requestedHouse: ArHouse | null = null;

  constructor(
    canvas: HTMLCanvasElement,
    private readonly getProps: () => SessionProps,
  ) {
    this.renderer = new SimulatorRenderer(canvas);
    this.handle = this.createHandle();
    window.sceneProbe = createSceneProbe(this.renderer);
    window.addEventListener('keydown', walkWithKey);
    const resizeObserver = new ResizeObserver(() => this.renderer.resize());
    resizeObserver.observe(canvas);
    const detectionTimer = setInterval(() => this.detectSurfaces(), DETECTION_INTERVAL_MS);

    this.cleanups = [
      getProps().sceneStore.subscribe(() => this.drawScene()),
      simulatedDevice.subscribe((device, previous) => {
        if (device.drift !== previous.drift) this.drawScene();
        this.reportDevice();
      }),
      () => resizeObserver.disconnect(),
      () => clearInterval(detectionTimer),
    ];
    this.drawScene();
    this.reportDevice();
  }

  dispose(): void {
    this.cleanups.forEach((cleanup) => cleanup());
    window.removeEventListener('keydown', walkWithKey);
    delete window.sceneProbe;
    this.requestedHouse = null;
    this.renderer.dispose();
  }

  private getSessionToWorld(): RigidTransform {
    const { drift, sessionBearingDeg } = simulatedDevice.getState();
    return { ...addPoints(this.startPosition, drift), y: EYE_HEIGHT_M, yawDeg: -sessionBearingDeg };
  }

  private getWorldToSession(): RigidTransform {
    return invertTransform(this.getSessionToWorld());
  }

  private createHandle(): ArViewHandle {
    const capture = createCanvasCapture(this.renderer);
    return {
      ...capture,
      takePhoto: () => {
        rememberPhotographedGround(this.renderer);
        return capture.takePhoto();
      },
      getRay: async (point) => {
        const { origin, direction } = this.renderer.getRay(point);
        const worldToSession = this.getWorldToSession();
        return {
          origin: transformPoint(worldToSession, origin),
          direction: transformDirection(worldToSession, direction),
        };
      },
    };
  }

  private reportDevice(): void {
    const device = simulatedDevice.getState();
    this.renderer.setViewpoint(device);
    this.getProps().onTrackingChange(device.tracking);
    if (device.tracking === 'unavailable') return;

    this.getProps().onCameraPose(
      transformCameraPose(this.getWorldToSession(), this.renderer.getCameraPose()),
    );
  }

  private detectSurfaces(): void {
    const { tracking, isGroundDetectable, isImageTargetDetectable } = simulatedDevice.getState();
    const { sceneStore, onPlaneDetected, onImageTargetFound } = this.getProps();
    if (tracking !== 'normal') return;
    if (isGroundDetectable) onPlaneDetected({ id: 'ground', y: -EYE_HEIGHT_M, areaM2: 6 });

    const { imageTarget } = sceneStore.getState();
    const targetToWorld =
      isImageTargetDetectable && imageTarget && findImageTarget(this.renderer, imageTarget.widthM);
    if (targetToWorld) onImageTargetFound(composeTransforms(this.getWorldToSession(), targetToWorld));
  }

  private drawScene(): void {
    const scene = this.getProps().sceneStore.getState();
    if (scene.house !== this.requestedHouse) {
      this.requestedHouse = scene.house;
      this.renderer.house = null;
      if (scene.house) this.loadHouseFiles(scene.house).catch(() => this.getProps().onHouseLoad('failed'));
    }
    this.renderer.setScene(scene, composeTransforms(this.getSessionToWorld(), scene.plotToSession));
  }

  private async loadHouseFiles(files: ArHouse): Promise<void> {
    const modelBytes = await readBytes(files.modelUri);
    const glassBytes = files.glassUri === null ? null : await readBytes(files.glassUri);
    const house = await loadHouse({ modelBytes, glassBytes }, decodeBrowserTexture);
    if (files !== this.requestedHouse) return;
    this.renderer.house = house;
    this.drawScene();
    this.getProps().onHouseLoad('loaded');
  }
}
