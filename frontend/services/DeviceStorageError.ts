/** The phone could not store something, or has too little free space to try. */
export class DeviceStorageError extends Error {
  override name = 'DeviceStorageError';
}
