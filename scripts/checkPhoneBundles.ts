// Exports the iOS and Android bundles, and fails if either holds a dev or test module or two copies of three.js.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTES = 7_000_000;
const DEV_MODULE_PATTERN = /^(?!.*node_modules).*(\/dev\/|\/testing\/|\.test\.)/;

function findBundleProblems(outputDirectory: string, platform: string): string[] {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  const [bundleName] = readdirSync(bundleDirectory).filter((name) => name.endsWith('.hbc'));
  const bundlePath = path.join(bundleDirectory, bundleName);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as { sources: string[] };
  const { size } = statSync(bundlePath);
  console.log(`${platform}: ${sources.length} modules, ${(size / 1e6).toFixed(2)} MB of Hermes bytecode`);

  const problems = sources
    .filter((source) => DEV_MODULE_PATTERN.test(source))
    .map((source) => `${platform} bundle contains ${source}`);
  const threeBuilds = sources.filter((source) => source.includes('/three/build/'));
  if (threeBuilds.length > 1) problems.push(`${platform} bundle contains ${threeBuilds.join(' and ')}`);
  if (size > MAX_BUNDLE_BYTES)
    problems.push(`${platform} bundle is ${size} bytes; limit is ${MAX_BUNDLE_BYTES}`);
  return problems;
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'sunplot-bundles-'));
try {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    'npx',
    ['expo', 'export', ...platformArguments, '--source-maps', '--output-dir', outputDirectory],
    {
      cwd: 'frontend',
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  const problems = PLATFORMS.flatMap((platform) => findBundleProblems(outputDirectory, platform));
  problems.forEach((problem) => console.error(problem));
  process.exitCode = problems.length === 0 ? 0 : 1;
} finally {
  rmSync(outputDirectory, { recursive: true });
}
