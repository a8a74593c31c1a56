// Generates the native project as `npm run android` and `npm run ios` do, and reads it. Nothing is compiled.
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, parse, resolve } from 'node:path';

import { Platform } from 'react-native';

import { APP_FOLDER } from '@/lib/constants/app-folder';

const scratch = mkdtempSync(join(tmpdir(), 'native-config-'));
afterAll(() => rmSync(scratch, { recursive: true }));

function generate(variant?: string) {
  const root = join(scratch, variant ?? 'default');
  for (const file of ['app.config.ts', 'package.json', 'tsconfig.json']) cpSync(file, join(root, file));
  for (const folder of ['assets', 'lib', 'node_modules', 'plugins']) {
    symlinkSync(resolve(folder), join(root, folder), 'junction');
  }
  execFileSync(process.execPath, ['node_modules/expo/bin/cli', 'prebuild', '--no-install', '--platform', Platform.OS], {
    cwd: root,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', APP_VARIANT: variant },
    stdio: 'pipe',
  });
  return (path: string) => readFileSync(join(root, Platform.OS, path), 'utf8');
}

let release: ReturnType<typeof generate>;
let development: typeof release;

beforeAll(() => {
  release = generate();
  development = generate('development');
}, 180_000);

function describeAndroid() {
  const MANIFEST = 'app/src/main/AndroidManifest.xml';

  /** What is left once Gradle has merged every installed library's manifest into the app's. */
  function permissions(appManifest: string) {
    const packages = readdirSync('node_modules').flatMap((name) =>
      name.startsWith('@') ? readdirSync(join('node_modules', name)).map((inner) => join(name, inner)) : name,
    );
    const libraryManifests = packages
      .map((name) => join('node_modules', name, 'android/src/main/AndroidManifest.xml'))
      .filter(existsSync)
      .map((path) => readFileSync(path, 'utf8'));
    const tags = [appManifest, ...libraryManifests].join('').match(/<uses-permission[^>]*>/g)!;
    const nameIn = (tag: string) => /android:name="(?:android\.permission\.)?([^"]+)"/.exec(tag)![1];
    const removed = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameIn);
    return [...new Set(tags.map(nameIn))].filter((name) => !removed.includes(name)).sort();
  }

  it('asks only to vibrate', () => {
    expect(permissions(release(MANIFEST))).toEqual(['VIBRATE']);
  });

  it('adds only the network in the development variant', () => {
    expect(permissions(development(MANIFEST))).toEqual(['ACCESS_NETWORK_STATE', 'INTERNET', 'VIBRATE']);
  });

  it('allows no backup and no copy to another device, in either variant', () => {
    for (const read of [release, development]) {
      expect(read(MANIFEST)).toContain('android:allowBackup="false"');
      const [, rules] = /android:dataExtractionRules="@(.+?)"/.exec(read(MANIFEST))!;
      const [, transfer] = read(`app/src/main/res/${rules}.xml`).split('<device-transfer>');
      expect(transfer).toContain('<exclude domain="file" path="." />');
      expect(transfer).toContain('<exclude domain="database" path="." />');
    }
  });

  it('links each library by a class that exists', () => {
    const command = ['node_modules/expo/bin/autolinking', 'react-native-config', '--platform', 'android', '--json'];
    const linked: Record<string, { platforms: { android: { sourceDir: string; packageImportPath: string } } }> =
      JSON.parse(execFileSync(process.execPath, command, { encoding: 'utf8' })).dependencies;
    const unfound = Object.values(linked).flatMap(({ platforms: { android } }) => {
      const [, javaPackage, name] = /import (.+)\.(\w+);/.exec(android.packageImportPath)!;
      const sources = join(android.sourceDir, 'src');
      const declares = (path: string) =>
        parse(path).name === name &&
        /^package ([\w.]+)/m.exec(readFileSync(join(sources, path), 'utf8'))![1] === javaPackage;
      return readdirSync(sources, { recursive: true, encoding: 'utf8' }).some(declares)
        ? []
        : android.packageImportPath;
    });
    expect(linked).toHaveProperty('react-native-pdf-thumbnail');
    expect(unfound).toEqual([]);
  });

  it('looks for no updates', () => {
    expect(release(MANIFEST)).toContain('"expo.modules.updates.ENABLED" android:value="false"');
  });

  it('keeps a database that AsyncStorage cannot open', () => {
    const sources = 'node_modules/@react-native-async-storage/async-storage/android/src/main/java';
    const supplier = readFileSync(
      `${sources}/com/reactnativecommunity/asyncstorage/ReactDatabaseSupplier.java`,
      'utf8',
    );
    const [opening] = /boolean ensureDatabase\(\).+?\n {2}}/s.exec(supplier)!;
    expect(opening).toContain('return false');
    expect(opening).not.toContain('deleteDatabase');
  });

  it('gives AsyncStorage more than its 6 MB', () => {
    expect(release('gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=256$/m);
  });
}

function describeIos() {
  const INFO = 'VastuFloorPlan/Info.plist';
  const flag = (plist: string, key: string) => new RegExp(`<key>${key}</key>\\s*<(true|false)/>`).exec(plist)?.[1];

  it('names no use but to pick a photo and to save a shared picture, and has no entitlement', () => {
    expect(
      release(INFO)
        .match(/\w+UsageDescription/g)
        .sort(),
    ).toEqual(['NSPhotoLibraryAddUsageDescription', 'NSPhotoLibraryUsageDescription']);
    expect(release('VastuFloorPlan/VastuFloorPlan.entitlements')).not.toContain('<key>');
  });

  it("allows Metro's plain HTTP only in the development variant", () => {
    expect(flag(release(INFO), 'NSAllowsArbitraryLoads')).toBe('false');
    expect(flag(release(INFO), 'NSAllowsLocalNetworking')).toBe('false');
    expect(flag(development(INFO), 'NSAllowsLocalNetworking')).toBe('true');
  });

  it('excludes the records and the plan files from backup before the app starts, in either variant', () => {
    for (const read of [release, development]) {
      expect(flag(read(INFO), 'RCTAsyncStorageExcludeFromBackup')).toBe('true');
      const steps = [
        'didFinishLaunching',
        `"${APP_FOLDER}"`,
        'isExcludedFromBackup = true',
        'ExpoReactNativeFactory\\(',
      ];
      expect(read('VastuFloorPlan/AppDelegate.swift')).toMatch(new RegExp(steps.join('.+'), 's'));
    }
  });

  it('starts from a scene, as the iOS 27 SDK demands', () => {
    expect(release(INFO)).toMatch(/<key>UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate</);
    const appDelegate = release('VastuFloorPlan/AppDelegate.swift');
    expect(appDelegate).toContain('ExpoReactNativeFactoryProvider');
    expect(appDelegate).not.toContain('startReactNative');
  });

  it('runs on tablets', () => {
    expect(release('VastuFloorPlan.xcodeproj/project.pbxproj')).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
  });
}

describe(`the ${Platform.OS} project`, Platform.OS === 'ios' ? describeIos : describeAndroid);
