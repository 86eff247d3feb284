// Checks as much of the phone builds as can be checked without Xcode or the Android SDK: that both bundles compile,
// and what `expo prebuild` declares. It works in a scratch folder, so the tree stays clean.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const root = fileURLToPath(new URL('..', import.meta.url));
const app = join(root, 'app');
const fromApp = createRequire(join(app, 'package.json'));
const { AndroidConfig } = fromApp('expo/config-plugins');
const plist = fromApp('@expo/plist').default;

const upiSchemes = ['upi', 'tez', 'phonepe', 'paytmmp', 'bhim'];
const usedPermissions = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  // These two are netinfo's.
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'INTERNET',
  'POST_NOTIFICATIONS',
  // The location task's jobs are persisted ones, which Android refuses without this.
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
];

function expo(cwd, args, settings = {}) {
  const env = {
    ...process.env,
    CI: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_DOTENV: '1',
    EXPO_NO_GIT_STATUS: '1',
    EXPO_PUBLIC_SERVER_URL: 'https://shop.example',
    GOOGLE_MAPS_API_KEY: '',
    ...settings,
  };
  execFileSync(process.execPath, [fromApp.resolve('expo/bin/cli'), ...args], {
    cwd,
    env,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

const read = (...path) => readFileSync(join(...path), 'utf8');
const nameOf = (element) => element.$['android:name'];
const readManifest = async (path) => (await AndroidConfig.Manifest.readAndroidManifestAsync(path)).manifest;
const mapsKeyOf = (manifest) =>
  manifest.application[0]['meta-data'].find((item) => nameOf(item) === 'com.google.android.geo.API_KEY')?.$[
    'android:value'
  ];

/** Gradle merges each library's manifest into the app's, less what the app's removes. */
async function mergedPermissions(manifest) {
  const libraries = Object.keys(fromApp('./package.json').dependencies)
    .flatMap((name) =>
      [app, root].map((folder) => join(folder, 'node_modules', name, 'android/src/main/AndroidManifest.xml')),
    )
    .filter((path) => existsSync(path));
  const manifests = [manifest, ...(await Promise.all(libraries.map(readManifest)))];
  const declared = manifests.flatMap((each) => each['uses-permission'] ?? []);
  const removed = declared.filter((each) => each.$['tools:node'] === 'remove').map(nameOf);
  const kept = declared.map(nameOf).filter((name) => !removed.includes(name));
  return [...new Set(kept)].map((name) => name.replace('android.permission.', '')).sort();
}

async function checkAndroid(manifest) {
  assert.deepEqual(await mergedPermissions(manifest), usedPermissions);
  const queried = manifest.queries
    .flatMap((queries) => queries.intent)
    .map((intent) => intent.data[0].$['android:scheme']);
  assert.deepEqual(queried, ['https', ...upiSchemes]);
  assert.ok(AndroidConfig.Scheme.hasScheme('homesaree', { manifest }), 'Deep links are not declared');
  assert.equal(manifest.application[0].$['android:allowBackup'], 'false');
}

function checkIos(info) {
  assert.equal(info.CFBundleDisplayName, 'Home Saree');
  assert.equal(info.UIUserInterfaceStyle, 'Automatic');
  assert.deepEqual(info.LSApplicationQueriesSchemes, upiSchemes);
  assert.deepEqual(info.UIBackgroundModes, ['location']);
  assert.deepEqual(
    Object.keys(info)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
    ['NSCameraUsageDescription', 'NSLocationWhenInUseUsageDescription', 'NSPhotoLibraryUsageDescription'],
  );
  assert.ok(
    info.CFBundleURLTypes.some((type) => type.CFBundleURLSchemes.includes('homesaree')),
    'Deep links are not declared',
  );
  assert.ok(info.UIApplicationSceneManifest, 'Xcode 27 needs a scene manifest');
  assert.equal(info.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
}

async function checkPrebuild(scratch) {
  // Prebuild rewrites package.json and the native folders, so it gets a copy of what it reads.
  for (const path of [
    'package.json',
    'app/package.json',
    'app/app.config.ts',
    'app/assets',
    'app/plugins',
    'domain/src',
  ]) {
    cpSync(join(root, path), join(scratch, path), { recursive: true });
  }
  const project = join(scratch, 'app');
  const manifestPath = join(project, 'android/app/src/main/AndroidManifest.xml');

  expo(project, ['prebuild', '--no-install']);
  const plain = await readManifest(manifestPath);
  await checkAndroid(plain);
  assert.equal(mapsKeyOf(plain), undefined);
  assert.notEqual(plain.application[0].$['android:usesCleartextTraffic'], 'true');
  checkIos(plist.parse(read(project, 'ios/HomeSaree/Info.plist')));

  expo(project, ['prebuild', '--no-install', '--platform', 'android'], {
    GOOGLE_MAPS_API_KEY: 'test-key',
    EXPO_PUBLIC_SERVER_URL: 'http://shop.example:4000',
  });
  const configured = await readManifest(manifestPath);
  await checkAndroid(configured);
  assert.equal(mapsKeyOf(configured), 'test-key');
  assert.equal(configured.application[0].$['android:usesCleartextTraffic'], 'true');
  console.log('The Android manifest and Info.plist declare what the app uses, and no more.');
}

function checkBundles(scratch) {
  const output = join(scratch, 'export');
  // Hermes's compiler has no build for Linux on Arm. Metro caches in TMPDIR, and would hand the made-up
  // server address to a later, real build.
  expo(
    app,
    ['export', '--platform', 'android', '--platform', 'ios', '--no-bytecode', '--output-dir', output],
    { TMPDIR: scratch },
  );
  const { fileMetadata } = JSON.parse(read(output, 'metadata.json'));
  for (const platform of ['android', 'ios']) {
    const bundle = read(output, fileMetadata[platform].bundle);
    assert.ok(bundle.includes('trip-position'), `The ${platform} bundle lacks the location task`);
    assert.ok(!bundle.includes('leaflet-container'), `The ${platform} bundle holds the web map`);
    assert.ok(!bundle.includes('MaterialSymbols'), `The ${platform} bundle holds an unused icon font`);
    const megabytes = (paths) =>
      (paths.reduce((sum, path) => sum + statSync(join(output, path)).size, 0) / 1e6).toFixed(2);
    const code = megabytes([fileMetadata[platform].bundle]);
    const assets = megabytes(fileMetadata[platform].assets.map(({ path }) => path));
    console.log(
      `The ${platform} bundle compiles: ${code} MB of JavaScript, and ${assets} MB of fonts and pictures.`,
    );
  }
}

// Inside the repository, so that the copy finds node_modules.
mkdirSync(join(root, '.cache'), { recursive: true });
const scratch = mkdtempSync(join(root, '.cache', 'native-'));
try {
  await checkPrebuild(scratch);
  checkBundles(scratch);
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
