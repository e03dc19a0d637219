/** Returns the corners of a view, clockwise from top left. */
export function getCornerPoints({
  width,
  height,
}: {
  width: number;
  height: number;
}): { x: number; y: number }[] {
  return [
    { x: 0, y: 0 },
    { x: width, y: 0 },
    { x: width, y: height },
    { x: 0, y: height },
  ];
}
