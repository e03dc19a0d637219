// Usage: npm run bench:sun-hours -- [<dataDirectory>], which holds houses.json and houses/. See docs/performance.md.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const workDirectory = mkdtempSync(path.join(tmpdir(), 'sunplot-sun-hours-'));
const housesDirectory = path.join(workDirectory, 'houses');
const dataDirectories = process.argv
  .slice(2, 3)
  .map((directory) => path.resolve(process.env.INIT_CWD ?? '.', directory));

function runCommand(cwd: string, command: string, ...commandArguments: string[]): void {
  execFileSync(command, commandArguments, { cwd, stdio: 'inherit' });
}

/** Bundles first, because tsx needs WebAssembly, which `--jitless` disables. */
function runAppStep(name: string, ...nodeOptions: string[]): void {
  const bundlePath = path.join(workDirectory, `${name}.cjs`);
  const bundleOptions = ['--bundle', '--platform=node', '--log-level=warning', `--outfile=${bundlePath}`];
  runCommand('frontend', 'npx', 'esbuild', `benchmarks/sunHours/${name}.ts`, ...bundleOptions);
  runCommand('.', process.execPath, ...nodeOptions, bundlePath, housesDirectory);
}

try {
  const preparePath = 'benchmarks/sunHours/prepareHouses.ts';
  runCommand('backend', 'npx', 'tsx', preparePath, housesDirectory, ...dataDirectories);
  runAppStep('computeReference');
  runAppStep('compareWithReference', '--jitless');
} finally {
  rmSync(workDirectory, { recursive: true });
}
