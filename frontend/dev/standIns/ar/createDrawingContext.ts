/** Returns the context of a new 2D canvas that lives in main memory, where reading it is cheap. */
export function createDrawingContext(width: number, height: number): CanvasRenderingContext2D {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('The browser provides no 2D canvas context');
  return context;
}
