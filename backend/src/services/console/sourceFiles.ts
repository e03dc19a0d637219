// Uploaded 3D files are kept so that they can be imported again with other options. No route serves them.

export function getSourceDirectoryKey(sourceId: string): string {
  return `sources/${sourceId}`;
}

export function getSourceKey(sourceId: string): string {
  return `${getSourceDirectoryKey(sourceId)}/source`;
}
