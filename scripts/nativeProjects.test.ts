/** Checks the native settings whose absence no compiler reports. */
import { readdirSync, readFileSync } from 'node:fs';

import { fonts } from '@theme/typography';
import appManifest from '../app.json';
import packageManifest from '../package.json';

const readText = (path: string) => readFileSync(path, 'utf8');

const ANDROID_MANIFEST = readText('android/app/src/main/AndroidManifest.xml');
const INFO_PLIST = readText('ios/Tabbas/Info.plist').replace(/>\s+</g, '><');

it('builds op-sqlite with SQLCipher', () => {
  expect(packageManifest['op-sqlite'].sqlcipher).toBe(true);
});

it('has one version in app.json, package.json and the Xcode project', () => {
  const { version } = appManifest.expo;
  const project = readText('ios/Tabbas.xcodeproj/project.pbxproj');

  expect(packageManifest.version).toBe(version);
  expect(project.match(/(?<=MARKETING_VERSION = )[\d.]+/g)).toEqual([version, version]);
});

it.each(Object.values(fonts))('bundles and registers the font %s', (fontName) => {
  expect(readdirSync('src/assets/fonts')).toContain(`${fontName}.ttf`);
  expect(INFO_PLIST).toContain(`<string>fonts/${fontName}.ttf</string>`);
});

describe('the Android project', () => {
  it('excludes app data from backups and device transfers', () => {
    expect(ANDROID_MANIFEST).toContain('android:allowBackup="false"');
    expect(ANDROID_MANIFEST).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
  });

  it('refuses cleartext traffic', () => {
    expect(ANDROID_MANIFEST).toContain('android:usesCleartextTraffic="false"');
  });

  it('uses the Play Services Location version that react-native-maps needs', () => {
    const mapsScript = readText('node_modules/react-native-maps/android/build.gradle');
    const version = /'googlePlayServicesLocationVersion', '(.+?)'/.exec(mapsScript)?.[1];

    expect(readText('android/build.gradle')).toContain(
      `playServicesLocationVersion = "${version}"`,
    );
  });
});

describe('the iOS project', () => {
  it('refuses cleartext traffic', () => {
    expect(INFO_PLIST).toContain('<key>NSAllowsArbitraryLoads</key><false/>');
    expect(INFO_PLIST).toContain('<key>NSAllowsLocalNetworking</key><false/>');
  });

  it('names the scene delegate that Expo defines', () => {
    const source = readText('node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift');
    const className = /@objc\((\w+)\)/.exec(source)?.[1];

    expect(INFO_PLIST).toContain(`<key>UISceneDelegateClassName</key><string>${className}<`);
  });

  it('permits background fetch', () => {
    expect(INFO_PLIST).toContain('<key>UIBackgroundModes</key><array><string>fetch</string>');
    expect(INFO_PLIST).toContain('<string>com.transistorsoft.fetch</string>');
  });

  it('explains its use of Face ID', () => {
    expect(INFO_PLIST).toMatch(/<key>NSFaceIDUsageDescription<\/key><string>\w/);
  });
});
