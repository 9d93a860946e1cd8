// What `expo prebuild` generates. It needs no Android SDK or Xcode, and nothing is compiled.
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { areaBundle } from '../../dev/areas';
import { PROJECT_DIR, runExpo } from '../../scripts/expo';
import { readAreaBundle } from '../../server/hotspots/areaBundle';

const copy = mkdtempSync(join(tmpdir(), 'faodoi-prebuild-'));
const read = (path) => readFileSync(join(copy, path), 'utf8');
let release;

function prebuild(env) {
  for (const platform of ['android', 'ios']) rmSync(join(copy, platform), { recursive: true, force: true });
  return runExpo(['prebuild', '--no-install'], {
    cwd: copy,
    env: { APP_VARIANT: '', CI: '1', ...release, ...env },
  });
}

beforeAll(async () => {
  for (const name of ['package.json', 'app.config.ts', 'assets/brand'])
    cpSync(join(PROJECT_DIR, name), join(copy, name), { recursive: true });
  for (const name of ['node_modules', 'scripts', 'theme'])
    symlinkSync(join(PROJECT_DIR, name), join(copy, name));
  release = { AREAS_FILE: await areaBundle('stand-in'), EXPO_PUBLIC_API_URL: 'https://fire.example' };
});
afterAll(() => rmSync(copy, { recursive: true }));

test('a release stops without the area bundle or a safe address, and a development build needs neither', async () => {
  const nothing = { AREAS_FILE: '', EXPO_PUBLIC_API_URL: '' };
  await expect(prebuild(nothing)).rejects.toThrow('A release needs the official area bundle');
  await expect(prebuild({ EXPO_PUBLIC_API_URL: 'http://fire.example' })).rejects.toThrow(
    'A release needs EXPO_PUBLIC_API_URL',
  );
  await prebuild({ ...nothing, APP_VARIANT: 'development' });
  expect(read('android/app/build.gradle')).toContain("applicationId 'org.faodoi.app'");
});

describe('a release', () => {
  beforeAll(() => prebuild({}));

  test('embeds the area bundle under the hash that the server gives it', async () => {
    const { hash, bytes } = await readAreaBundle(release.AREAS_FILE);
    expect(read(`android/app/src/main/assets/areas_${hash}.json`)).toBe(bytes.toString());
    expect(read('ios/Faodoi.xcodeproj/project.pbxproj')).toContain(`areas_${hash}.json in Resources`);
  });

  test('asks Android only for what it uses', () => {
    const manifest = read('android/app/src/main/AndroidManifest.xml');
    const permissions = (removed) =>
      [...manifest.matchAll(/<uses-permission android:name="[\w.]+\.(\w+)"(.*?)>/g)]
        .filter(([, , rest]) => rest.includes('tools:node="remove"') === removed)
        .map(([, name]) => name)
        .sort();
    expect(permissions(false)).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
    expect(permissions(true)).toEqual([
      'READ_EXTERNAL_STORAGE',
      'RECEIVE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
    ]);
    expect(manifest).toContain('android:allowBackup="false"');
    expect(manifest).not.toContain('usesCleartextTraffic="true"');
  });

  test('asks iOS only for what it uses, in both languages', () => {
    const reasons = (text) => [...new Set(text.match(/NS\w+UsageDescription/g))].sort();
    const used = [
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ];
    // The development launcher adds one more, and a build phase that takes it out of a release.
    expect(reasons(read('ios/Faodoi/Info.plist'))).toEqual(
      [...used, 'NSLocalNetworkUsageDescription'].sort(),
    );
    expect(read('ios/Faodoi.xcodeproj/project.pbxproj')).toContain('Delete :NSLocalNetworkUsageDescription');
    expect(read('ios/Faodoi/Info.plist')).not.toContain('Allow $(PRODUCT_NAME)');
    for (const language of ['en', 'th'])
      expect(reasons(read(`ios/Faodoi/Supporting/${language}.lproj/InfoPlist.strings`))).toEqual(used);
    expect(read('ios/Faodoi/Faodoi.entitlements')).not.toContain('aps-environment');
  });

  test('has its name in both languages, its ids, its link scheme and its icons', () => {
    expect(read('android/app/src/main/res/values/strings.xml')).toContain('>Faodoi<');
    expect(read('android/app/src/main/res/values-b+th/strings.xml')).toContain('เฝ้าดอย');
    expect(read('ios/Faodoi/Supporting/th.lproj/InfoPlist.strings')).toMatch(
      /CFBundleDisplayName"? = "เฝ้าดอย"/,
    );
    expect(read('ios/Faodoi.xcodeproj/project.pbxproj')).toMatch(
      /PRODUCT_BUNDLE_IDENTIFIER = "?org\.faodoi\.app/,
    );
    expect(read('android/app/src/main/AndroidManifest.xml')).toContain('android:scheme="faodoi"');
    expect(read('ios/Faodoi/Info.plist')).toContain('<string>faodoi</string>');
    expect(read('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml')).toContain('<monochrome');
    expect(read('ios/Faodoi/SplashScreen.storyboard')).toContain('SplashScreenLogo');
  });
});
