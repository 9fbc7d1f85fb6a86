import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { ROOT } from './lib/run';

// What can be shown about the phone builds without Apple's or Google's SDK.

const APP = join(ROOT, 'apps/mobile');
const EXPO = createRequire(join(APP, 'package.json')).resolve('expo/bin/cli');
const SERVER = 'https://loyalty.example';

const IOS_REASONS = ['NSCameraUsageDescription', 'NSLocationWhenInUseUsageDescription'];
const ANDROID_ASKED = ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'CAMERA'];
/** Android grants these at install, with no question. */
const ANDROID_UNASKED = ['ACCESS_NETWORK_STATE', 'ACCESS_WIFI_STATE', 'INTERNET', 'VIBRATE'];

type Permission = { $: { 'android:name': string; 'tools:node'?: string } };

interface Introspection {
  locales: Record<string, { ios: Record<string, string> }>;
  _internal: {
    modResults: {
      ios: { infoPlist: Record<string, unknown> };
      android: { manifest: { manifest: { 'uses-permission': Permission[] } } };
    };
  };
}

async function expo(args: string[], serverAddress = SERVER): Promise<string> {
  const env = { ...process.env, EXPO_PUBLIC_API_URL: serverAddress, EXPO_NO_DOTENV: '1' };
  const options = { cwd: APP, env, maxBuffer: 2 ** 26 };
  return (await promisify(execFile)(process.execPath, [EXPO, ...args], options)).stdout;
}

function checkIos({ locales, _internal }: Introspection): void {
  const { infoPlist } = _internal.modResults.ios;
  const reasons = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(reasons.sort(), IOS_REASONS);
  assert.equal(infoPlist.UIBackgroundModes, undefined);
  for (const key of IOS_REASONS) {
    assert.equal(infoPlist[key], locales.en?.ios[key], `${key} is not the app's own English reason`);
    assert.match(locales.ja?.ios[key] ?? '', /[ぁ-ん]/, `${key} has no Japanese reason`);
  }
}

/** Gradle adds these to the app's own, so the introspected manifest alone would miss them. */
function librariesPermissions(): string[] {
  const lock = JSON.parse(readFileSync(join(ROOT, 'package-lock.json'), 'utf8'));
  return Object.keys(lock.packages)
    .map((folder) => join(ROOT, folder, 'android/src/main/AndroidManifest.xml'))
    .filter((manifest) => existsSync(manifest))
    .flatMap((manifest) => [
      ...readFileSync(manifest, 'utf8').matchAll(/<uses-permission[^>]*?name="(.+?)"/g),
    ])
    .map(([, name = '']) => name);
}

function checkAndroid({ _internal }: Introspection): void {
  const granted = new Set(librariesPermissions());
  for (const { $: permission } of _internal.modResults.android.manifest.manifest['uses-permission']) {
    if (permission['tools:node'] === 'remove') granted.delete(permission['android:name']);
    else granted.add(permission['android:name']);
  }
  const names = [...granted].map((name) => name.replace('android.permission.', ''));
  assert.deepEqual(names.filter((name) => !ANDROID_UNASKED.includes(name)).sort(), ANDROID_ASKED);
}

async function checkBundles(folder: string): Promise<void> {
  const exportArgs = ['export', '--platform', 'ios', '--platform', 'android', '--output-dir', folder];
  for (const address of ['', 'loyalty.example']) {
    await assert.rejects(expo(exportArgs, address), /Set EXPO_PUBLIC_API_URL/);
  }
  console.log("A release build is refused without the server's address.");

  // Hermes's compiler is not published for Linux on Arm.
  const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';
  await expo(hasCompiler ? exportArgs : [...exportArgs, '--no-bytecode']);
  for (const platform of ['ios', 'android']) {
    const bundles = join(folder, '_expo/static/js', platform);
    const bundle = join(bundles, readdirSync(bundles)[0] ?? '');
    assert.ok(readFileSync(bundle).includes(SERVER), `The ${platform} bundle lacks the server's address`);
    console.log(`The ${platform} bundle exports: ${(statSync(bundle).size / 1e6).toFixed(2)} MB.`);
  }
}

const introspection: Introspection = JSON.parse(await expo(['config', '--type', 'introspect', '--json']));
checkIos(introspection);
checkAndroid(introspection);
console.log('Only the camera and while-in-use location are asked for, with reasons in both languages.');

const folder = mkdtempSync(join(tmpdir(), 'loyalty-phones-'));
await checkBundles(folder).finally(() => rmSync(folder, { recursive: true, force: true }));
