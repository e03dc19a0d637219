import { WebGLRenderer } from 'three';
import type { CastFrame, CastHouse } from '../../backend/src/rules/cast';
import { FrameLoop } from '../scene/FrameLoop';
import { loadHouse } from '../scene/loadHouse';
import { configureRenderer } from '../scene/PlotScene';
import { IDLE_VIEW, ViewInterpolator } from '../scene/ViewInterpolator';
import { ViewRenderer } from '../scene/ViewRenderer';
import { decodeBrowserTexture } from './decodeBrowserTexture';
import { setNotice } from './page';

const LOAD_RETRY_DELAY_MS = 5000;

async function fetchBytes(url: string): Promise<ArrayBuffer> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
  return response.arrayBuffer();
}

/** Draws the frames of a phone at the TV's own resolution. */
export class TvDisplay {
  private readonly renderer: WebGLRenderer;
  private readonly viewRenderer = new ViewRenderer();
  private readonly interpolator = new ViewInterpolator();
  private readonly frameLoop = new FrameLoop((elapsedS) => this.drawFrame(elapsedS));
  private house: CastHouse | null = null;

  constructor(canvas: HTMLCanvasElement, context: WebGL2RenderingContext) {
    this.renderer = new WebGLRenderer({ canvas, context });
    configureRenderer(this.renderer);
    window.addEventListener('resize', () => this.resize());
    canvas.addEventListener('webglcontextrestored', () => this.resize());
    this.resize();
  }

  showFrame({ house, view }: CastFrame): void {
    if (house.modelFileUrl !== this.house?.modelFileUrl) this.setHouse(house);
    if (this.interpolator.setGoal(view)) this.frameLoop.requestFrame();
  }

  clear(): void {
    this.setHouse(null);
    this.interpolator.setGoal(IDLE_VIEW);
    this.frameLoop.requestFrame();
  }

  private setHouse(house: CastHouse | null): void {
    this.house = house;
    this.viewRenderer.plotScene.setHouse(null);
    setNotice('loading', house !== null);
    setNotice('loadFailed', false);
    if (house) void this.downloadHouse(house);
  }

  /** Retries until the house is shown or the phone moves on to another. */
  private async downloadHouse(house: CastHouse): Promise<void> {
    while (house === this.house) {
      try {
        const modelBytes = await fetchBytes(house.modelFileUrl);
        const glassBytes = house.glassFileUrl === null ? null : await fetchBytes(house.glassFileUrl);
        const loadedHouse = await loadHouse({ modelBytes, glassBytes }, decodeBrowserTexture);
        if (house !== this.house) return;
        this.viewRenderer.plotScene.setHouse(loadedHouse, house.size);
        setNotice('loading', false);
        setNotice('loadFailed', false);
        this.frameLoop.requestFrame();
        return;
      } catch {
        if (house === this.house) setNotice('loadFailed', true);
        await new Promise((resolve) => setTimeout(resolve, LOAD_RETRY_DELAY_MS));
      }
    }
  }

  private resize(): void {
    this.renderer.setPixelRatio(window.devicePixelRatio);
    this.renderer.setSize(window.innerWidth, window.innerHeight, false);
    this.viewRenderer.plotScene.invalidateShadows();
    this.frameLoop.requestFrame();
  }

  private drawFrame(elapsedS: number): boolean {
    const isCameraMoving = this.interpolator.advance(elapsedS);
    const isSceneChanging = this.viewRenderer.advance(this.interpolator.getView(), elapsedS);
    this.viewRenderer.render(this.renderer);
    return isCameraMoving || isSceneChanging;
  }
}
