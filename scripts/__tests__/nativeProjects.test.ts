import {XMLParser} from 'fast-xml-parser';
import {existsSync, readFileSync} from 'node:fs';
import {parse as parsePlist} from 'plist';
import {describe, expect, test} from 'vitest';

const readText = (path: string) => readFileSync(path, 'utf8');

describe('Android', () => {
  const {manifest} = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
  }).parse(readText('android/app/src/main/AndroidManifest.xml'));
  const buildScript = readText('android/app/build.gradle');

  test('the manifest requests only network, notification and boot permissions', () => {
    const permissions = manifest['uses-permission']
      .filter(({node}) => node !== 'remove')
      .map(({name}) => name.replace('android.permission.', ''));

    expect(permissions).toEqual([
      'INTERNET',
      'POST_NOTIFICATIONS',
      'ACCESS_NETWORK_STATE',
      'RECEIVE_BOOT_COMPLETED',
    ]);
  });

  test('backup and device transfer are off', () => {
    expect(manifest.application).toMatchObject({
      allowBackup: 'false',
      dataExtractionRules: '@xml/data_extraction_rules',
    });
  });

  test('cleartext traffic is left to the Gradle plugin, which forbids it in release builds', () => {
    expect(manifest.application.usesCleartextTraffic).toBe(
      '${usesCleartextTraffic}',
    );
  });

  test('debug builds load dev/index and release builds embed index.js', () => {
    expect(
      readText('android/app/src/main/java/app/porchlight/MainApplication.kt'),
    ).toContain('jsMainModulePath = "dev/index"');
    expect(buildScript).toContain('entryFile = file("../../index.js")');
  });

  test('release builds are not signed with the debug key', () => {
    expect(buildScript).toMatch(
      /release \{\s+signingConfig signingConfigs.release/,
    );
  });

  test('the icon that notifications name exists', () => {
    const [, iconName] = /smallIcon: '(\w+)'/.exec(
      readText('src/native/notifications.ts'),
    );

    expect(
      existsSync(`android/app/src/main/res/drawable/${iconName}.xml`),
    ).toBe(true);
  });
});

describe('iOS', () => {
  const info = parsePlist(readText('ios/Porchlight/Info.plist'));
  const project = readText('ios/Porchlight.xcodeproj/project.pbxproj');

  test('background fetch is declared', () => {
    expect(info).toMatchObject({
      UIBackgroundModes: ['fetch'],
      BGTaskSchedulerPermittedIdentifiers: ['com.transistorsoft.fetch'],
    });
  });

  test('the photo library is the only permission with a usage text', () => {
    expect(
      Object.keys(info).filter(key => key.endsWith('UsageDescription')),
    ).toEqual(['NSPhotoLibraryUsageDescription']);
  });

  test('App Transport Security stays on', () => {
    expect(info.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  test('the privacy manifest declares no tracking', () => {
    expect(
      parsePlist(readText('ios/Porchlight/PrivacyInfo.xcprivacy'))
        .NSPrivacyTracking,
    ).toBe(false);
  });

  test('debug builds load dev/index and release builds embed index.js', () => {
    const entries = [
      ...project.matchAll(/ENTRY_FILE = (.+?);.+?name = (\w+);/gs),
    ].map(([, entry, configuration]) => [configuration, entry]);

    expect(entries).toEqual([
      ['Debug', 'dev/index.js'],
      ['Release', 'index.js'],
    ]);
    expect(readText('ios/Porchlight/AppDelegate.swift')).toMatch(
      /#if DEBUG\n.*forBundleRoot: "dev\/index"/,
    );
  });

  test("every deployment target meets ML Kit's minimum", () => {
    expect(
      new Set(project.match(/(?<=IPHONEOS_DEPLOYMENT_TARGET = )[\d.]+/g)),
    ).toEqual(new Set(['15.5']));
  });
});
