/** Returns the floor that is entered from the garden, which is not the first in a house with a basement. */
export function getEntranceFloorIndex({ floors }: { floors: { elevationM: number }[] }): number {
  const heightsM = floors.map((floor) => Math.abs(floor.elevationM));
  return heightsM.indexOf(Math.min(...heightsM));
}
