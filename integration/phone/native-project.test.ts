import { execFile } from 'node:child_process';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { APP, ROOT } from '../../scripts/checkout.js';

const MODULES = path.join(ROOT, 'node_modules');
const SETTINGS = {
  APP_ID: 'id.example.till',
  BUILD_NUMBER: '42',
  ANDROID_KEYSTORE_PASSWORD: 'hush',
};

let project: string;
const read = (file: string) => readFile(path.join(project, 'android/app', file), 'utf8');

function prebuild(settings: object) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1', ...settings };
  const options = [
    '--no-install',
    '--platform',
    'android',
    '--template',
    `${MODULES}/expo/template.tgz`,
  ];
  const command = [`${MODULES}/expo/bin/cli`, 'prebuild', ...options];
  return promisify(execFile)(process.execPath, command, { cwd: project, env });
}

// In a copy, since a prebuild rewrites package.json. It writes files, and needs no Android SDK.
beforeAll(async () => {
  project = await mkdtemp(path.join(tmpdir(), 'cashier-prebuild-'));
  for (const part of ['app.config.ts', 'package.json', 'assets', 'plugins', 'src/constants']) {
    await cp(path.join(APP, part), path.join(project, part), { recursive: true });
  }
  await symlink(MODULES, path.join(project, 'node_modules'));
  await prebuild(SETTINGS);
}, 180_000);

afterAll(() => rm(project, { recursive: true }));

test("a release has the shop's id, build number and key, and no password is written", async () => {
  const gradle = await read('build.gradle');

  expect(gradle).toMatch(/applicationId 'id\.example\.till'[^}]*versionCode 42\b/);
  expect(gradle.match(/signingConfig signingConfigs\.\w+/g)!.at(-1)).toMatch(/release$/);
  expect(gradle).toContain("System.getenv('ANDROID_KEYSTORE')");
  expect(gradle).not.toContain('hush');
});

test('the manifest asks only for what the app uses, and outlasts a scanner connecting', async () => {
  const manifest = await read('src/main/AndroidManifest.xml');
  const asked = manifest
    .match(/<uses-permission [^>]*>/g)!
    .filter((tag) => !tag.includes('tools:node="remove"'))
    .map((tag) => tag.match(/(?<=permission\.)\w+|(?<=maxSdkVersion=")\d+/g)!.join(' up to '));

  expect(asked.sort()).toEqual([
    'CAMERA',
    'INTERNET',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE up to 28',
  ]);
  expect(manifest.match(/configChanges="(.*?)"/)![1]!.split('|')).toEqual(
    expect.arrayContaining(['keyboard', 'navigation', 'assetsPaths', 'locale', 'mcc', 'mnc']),
  );
});

test('a build number that is not one stops the build', async () => {
  await expect(prebuild({ BUILD_NUMBER: '1.2' })).rejects.toThrow('BUILD_NUMBER must be');
});
