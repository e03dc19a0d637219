import { mkdir, mkdtemp, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

const OUTPUT_FILE_PATTERN = /^((model\.glb|glass\.glb|shade\.json)(\.gz)?|plan-\d+\.png|manifest\.json)$/;

/**
 * Replaces the import files in `outputDirectory` and leaves its other files alone.
 * Everything is written before anything is replaced, so a failed write keeps the previous version.
 */
export async function writeOutput(
  outputDirectory: string,
  files: Map<string, Uint8Array | string>,
): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
  const stagingDirectory = await mkdtemp(join(outputDirectory, '.staging-'));
  try {
    for (const [fileName, content] of files) await writeFile(join(stagingDirectory, fileName), content);
    for (const fileName of files.keys())
      await rename(join(stagingDirectory, fileName), join(outputDirectory, fileName));
    for (const fileName of await readdir(outputDirectory)) {
      if (OUTPUT_FILE_PATTERN.test(fileName) && !files.has(fileName))
        await rm(join(outputDirectory, fileName));
    }
  } finally {
    await rm(stagingDirectory, { recursive: true });
  }
}
