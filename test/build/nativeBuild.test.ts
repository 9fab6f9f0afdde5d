import { XML } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import {
  exportBundles,
  HAS_HERMES_COMPILER,
  MAX_BUNDLE_SIZE_MB,
  PLATFORMS,
} from '@/scripts/native/exportBundles';
import { prebuildProject } from './prebuildProject';

const HERMES_MAGIC_NUMBER = 0x1f1903c103bc1fc6n;
const EXCLUDED_MODULE_PATTERN =
  /^\/(dev|test|server|scripts)\/|\/node_modules\/(@?tesseract|@?fastify|openai|react-dom|react-native-web)/;
const APP_GROUP_PATTERN = /<string>group\.app\.cookback\.mobile<\/string>/;

const listAttributeValues = (elements = [], attribute = 'name') =>
  elements.map(({ $ }) => $[`android:${attribute}`]).sort();
const listSimpleNames = (elements) =>
  listAttributeValues(elements)
    .map((name) => name.split('.').at(-1))
    .sort();
const isRemoved = ({ $ }) => $['tools:node'] === 'remove';

describe('native build', () => {
  let bundles, files, manifest, application;
  const readCompactFile = (filePath) => files[filePath].replace(/>\s+</g, '><');

  before(async () => {
    [bundles, files] = await Promise.all([exportBundles(), prebuildProject()]);
    ({ manifest } = await XML.parseXMLAsync(files['android/app/src/main/AndroidManifest.xml']));
    [application] = manifest.application;
  });

  for (const [index, platform] of PLATFORMS.entries()) {
    test(
      `the ${platform} bundle is Hermes bytecode under ${MAX_BUNDLE_SIZE_MB} MB`,
      { skip: !HAS_HERMES_COMPILER },
      () => {
        const { content, sizeMb } = bundles[index];
        assert.equal(content.readBigUInt64LE(), HERMES_MAGIC_NUMBER);
        assert.ok(sizeMb < MAX_BUNDLE_SIZE_MB, `sizeMb is ${sizeMb}`);
      },
    );

    test(`the ${platform} bundle has the device adapters and no development, test or server module`, () => {
      const { modulePaths } = bundles[index];
      assert.ok(modulePaths.includes('/lib/device/mlKitTextRecognizer.ts'));
      assert.deepEqual(
        modulePaths.filter((modulePath) => EXCLUDED_MODULE_PATTERN.test(modulePath)),
        [],
      );
    });

    test(`the ${platform} bundle has the compiled stylesheet and the backend URL`, () => {
      for (const expectedText of ['--color-primary-bar', 'https://api.cookback.test'])
        assert.ok(bundles[index].content.includes(expectedText), `${expectedText} is missing`);
    });
  }

  test('iOS has a share extension for one image or text, in the same app group as the app', () => {
    assert.match(files['ios/Cookback.xcodeproj/project.pbxproj'], /com\.apple\.product-type\.app-extension/);
    const extensionInfo = readCompactFile('ios/CookbackRecipe/ShareExtension-Info.plist');
    assert.match(extensionInfo, /com\.apple\.share-services/);
    assert.match(extensionInfo, /SupportsImageWithMaxCount<\/key><integer>1</);
    assert.match(extensionInfo, /SupportsText<\/key><true\/>/);
    assert.match(files['ios/CookbackRecipe/ShareExtension.entitlements'], APP_GROUP_PATTERN);
    assert.match(files['ios/Cookback/Cookback.entitlements'], APP_GROUP_PATTERN);
  });

  test('Android receives shared images and text in its single activity', () => {
    const [activity] = application.activity;
    const sendFilter = activity['intent-filter'].find(({ action }) =>
      listSimpleNames(action).includes('SEND'),
    );
    assert.deepEqual(listAttributeValues(sendFilter.data, 'mimeType'), ['image/*', 'text/*']);
    assert.equal(activity.$['android:launchMode'], 'singleTask');
  });

  test('both platforms register the URL scheme', () => {
    assert.match(
      readCompactFile('ios/Cookback/Info.plist'),
      /CFBundleURLSchemes<\/key><array><string>cookback</,
    );
    const linkData = application.activity[0]['intent-filter'].flatMap(({ data = [] }) => data);
    assert.ok(listAttributeValues(linkData, 'scheme').includes('cookback'));
  });

  test('iOS declares no camera, microphone or location usage', () => {
    // expo-dev-client adds the local network entry.
    assert.deepEqual(files['ios/Cookback/Info.plist'].match(/\w+UsageDescription/g).sort(), [
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('Android requests no camera, microphone or location permission, and removes those of libraries', () => {
    const permissions = manifest['uses-permission'];
    assert.deepEqual(listSimpleNames(permissions.filter((permission) => !isRemoved(permission))), [
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
    assert.deepEqual(listSimpleNames(permissions.filter(isRemoved)), [
      'CAMERA',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
    ]);
  });

  test("Android removes ML Kit's uploader", () => {
    assert.deepEqual(listSimpleNames([...application.service, ...application.receiver].filter(isRemoved)), [
      'AlarmManagerSchedulerBroadcastReceiver',
      'JobInfoSchedulerService',
      'TransportBackendDiscovery',
    ]);
  });

  test("Android's AsyncStorage limit is 200 MB", () => {
    assert.match(files['android/gradle.properties'], /^AsyncStorage_db_size_in_MB=200$/m);
  });

  test('the Android backup includes the AsyncStorage database and not the shared preferences that hold tokens', async () => {
    const readRules = (attribute) =>
      XML.parseXMLAsync(files[`android/app/src/main/res/${application.$[attribute].slice(1)}.xml`]);
    const legacyRules = (await readRules('android:fullBackupContent'))['full-backup-content'];
    const rules = (await readRules('android:dataExtractionRules'))['data-extraction-rules'];
    assert.equal(application.$['android:allowBackup'], 'true');
    for (const { include } of [legacyRules, ...rules['cloud-backup'], ...rules['device-transfer']])
      assert.deepEqual(
        include.map(({ $ }) => ({ ...$ })),
        [{ domain: 'database', path: 'RKStorage' }],
      );
  });

  test('an iOS release build writes a source map, so its bundle has the exported size', () => {
    assert.match(
      files['ios/Cookback.xcodeproj/project.pbxproj'],
      /SOURCEMAP_FILE = ".+\/main\.jsbundle\.map";/,
    );
  });

  test('the iOS backup includes AsyncStorage', () => {
    assert.match(
      readCompactFile('ios/Cookback/Info.plist'),
      /RCTAsyncStorageExcludeFromBackup<\/key><false\/>/,
    );
  });
});
