// Generates the native projects in a temporary directory, and fails unless they request exactly the listed permissions.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { strFromU8, unzipSync } from 'fflate';

const EXPECTED_IOS_PERMISSIONS = [
  'NSCameraUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  // The picker never prompts, but the App Store requires the text in an app that links the photo library.
  'NSPhotoLibraryUsageDescription',
];

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE', // NetInfo
  'CAMERA',
  'INTERNET',
  'RECORD_AUDIO',
  'VIBRATE', // Haptics
  'WRITE_EXTERNAL_STORAGE', // The gallery and Viro's recorder, up to Android 12
].map((name) => `android.permission.${name}`);

const LANGUAGES = ['en', 'es'];

function runExpoTool(directory: string, ...commandArguments: string[]): string {
  return execFileSync('npx', commandArguments, { cwd: directory, encoding: 'utf8' });
}

function readPairs(filePath: string, pattern: RegExp): Record<string, string> {
  const matches = [...readFileSync(filePath, 'utf8').matchAll(pattern)];
  return Object.fromEntries(matches.map(([, key, value]) => [key, value]));
}

function checkIosPermissions(appDirectory: string): void {
  const defaultTexts = readPairs(
    path.join(appDirectory, 'Info.plist'),
    /<key>(\w+UsageDescription)<\/key>\s*<string>(.*)<\/string>/g,
  );
  const [englishTexts, spanishTexts] = LANGUAGES.map((language) =>
    readPairs(path.join(appDirectory, `Supporting/${language}.lproj/InfoPlist.strings`), /(\w+) = "(.*)";/g),
  );

  assert.deepEqual(Object.keys(defaultTexts).sort(), EXPECTED_IOS_PERMISSIONS);
  assert.deepEqual(defaultTexts, englishTexts, 'A config plugin has replaced a text in Info.plist');
  for (const key of EXPECTED_IOS_PERMISSIONS) {
    assert.match(englishTexts[key], /^Sunplot .+\.$/, `${key} has no English text`);
    assert.match(spanishTexts[key] ?? '', /^Sunplot .+\.$/, `${key} has no Spanish text`);
    assert.notEqual(spanishTexts[key], englishTexts[key], `${key} is not translated`);
  }
}

/** The autolinked libraries, and those that a config plugin adds to settings.gradle. */
function listAndroidLibraryDirectories(androidDirectory: string): string[] {
  const runAutolinking = (command: string): string =>
    runExpoTool('frontend', 'expo-modules-autolinking', command, '--platform', 'android', '--json');
  const autolinking = runAutolinking('resolve') + runAutolinking('react-native-config');
  const settings = readFileSync(path.join(androidDirectory, 'settings.gradle'), 'utf8');
  return [
    ...autolinking.matchAll(/"sourceDir":"([^"]+)"/g),
    ...settings.matchAll(/projectDir = new File\('([^']+)'\)/g),
  ].map(([, directory]) => path.resolve(androidDirectory, directory));
}

/** A library has its manifest either in its sources or in a prebuilt archive. */
function readLibraryManifests(directory: string): string[] {
  const sourcePath = path.join(directory, 'src/main/AndroidManifest.xml');
  if (existsSync(sourcePath)) return [readFileSync(sourcePath, 'utf8')];
  return readdirSync(directory)
    .filter((name) => name.endsWith('.aar'))
    .map((name) => readFileSync(path.join(directory, name)))
    .map((archive) => unzipSync(archive, { filter: ({ name }) => name === 'AndroidManifest.xml' }))
    .map((entries) => strFromU8(entries['AndroidManifest.xml']));
}

function listPermissions(manifest: string): { name: string; isRemoved: boolean }[] {
  return [...manifest.matchAll(/<uses-permission[^>]*android:name="([^"]+)"[^>]*>/g)].map(
    ([element, name]) => ({
      name,
      isRemoved: element.includes('tools:node="remove"'),
    }),
  );
}

/** Merges the permissions as Gradle does. Libraries that Gradle downloads from Maven are not covered. */
function checkAndroidPermissions(androidDirectory: string): void {
  const permissions = [
    readFileSync(path.join(androidDirectory, 'app/src/main/AndroidManifest.xml'), 'utf8'),
    ...listAndroidLibraryDirectories(androidDirectory).flatMap(readLibraryManifests),
  ].flatMap(listPermissions);

  const names = new Set(permissions.map(({ name }) => name));
  permissions.filter(({ isRemoved }) => isRemoved).forEach(({ name }) => names.delete(name));
  assert.deepEqual([...names].sort(), EXPECTED_ANDROID_PERMISSIONS);
}

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'sunplot-prebuild-'));
try {
  for (const name of ['app.config.ts', 'package.json', 'assets']) {
    cpSync(path.join('frontend', name), path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  runExpoTool(projectDirectory, 'expo', 'prebuild', '--no-install');

  checkIosPermissions(path.join(projectDirectory, 'ios/Sunplot'));
  checkAndroidPermissions(path.join(projectDirectory, 'android'));
  console.log(
    `ios: ${EXPECTED_IOS_PERMISSIONS.length} permissions, android: ${EXPECTED_ANDROID_PERMISSIONS.length} permissions`,
  );
} finally {
  rmSync(projectDirectory, { recursive: true });
}
