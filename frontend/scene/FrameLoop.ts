const FIRST_FRAME_S = 1 / 60;
/** A stalled frame must not make the camera jump. */
const MAX_FRAME_S = 0.25;

/** Draws on request, and keeps drawing only while `drawFrame` returns true. */
export class FrameLoop {
  private requestId: number | null = null;
  private previousTimeMs: number | null = null;
  private isPaused = false;

  constructor(private readonly drawFrame: (elapsedS: number) => boolean) {}

  readonly requestFrame = (): void => {
    if (!this.isPaused) this.requestId ??= requestAnimationFrame(this.runFrame);
  };

  pause(): void {
    this.isPaused = true;
    if (this.requestId !== null) cancelAnimationFrame(this.requestId);
    this.requestId = null;
    this.previousTimeMs = null;
  }

  resume(): void {
    this.isPaused = false;
    this.requestFrame();
  }

  private readonly runFrame = (timeMs: number): void => {
    const elapsedS = this.previousTimeMs === null ? FIRST_FRAME_S : (timeMs - this.previousTimeMs) / 1000;
    this.requestId = null;
    if (this.drawFrame(Math.min(elapsedS, MAX_FRAME_S))) this.requestFrame();
    this.previousTimeMs = this.requestId === null ? null : timeMs;
  };
}
