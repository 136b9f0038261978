// Run after `expo prebuild`: checks what the phone projects ask of the system, and what they tell it.
import assert from 'node:assert/strict';
import { globSync, readFileSync } from 'node:fs';
import { parse } from '@expo/plist/build/parse.js';
import { fromRoot } from './paths.ts';

const read = (pattern: string): string[] => globSync(fromRoot(pattern)).map((path) => readFileSync(path, 'utf8'));

const permissionsIn = (manifest: string, { removed }: { removed: boolean }): string[] =>
  [...manifest.matchAll(/<uses-permission\s[^>]*name="(?:android\.permission\.)?([\w.]+)"[^>]*>/g)]
    .filter(([tag]) => tag.includes('tools:node="remove"') === removed)
    .map(([, name]) => name!);

function checkAndroid(): void {
  const [manifest = ''] = read('apps/mobile/android/app/src/main/AndroidManifest.xml');
  // Gradle adds the permissions of every library's own manifest.
  const merged = [
    manifest,
    ...read('{node_modules,node_modules/@*,apps/mobile/modules}/*/android/src/main/AndroidManifest*.xml'),
  ];
  const asked = new Set(merged.flatMap((each) => permissionsIn(each, { removed: false })));
  for (const blocked of permissionsIn(manifest, { removed: true })) asked.delete(blocked);
  assert.deepEqual([...asked].sort(), ['ACCESS_NETWORK_STATE', 'ACCESS_WIFI_STATE', 'INTERNET']);

  for (const attribute of [
    'mimeType="application/pdf"',
    'mimeType="image/vnd.djvu"',
    'scheme="djvupdfreader"',
    'usesCleartextTraffic="true"',
    'fullBackupContent="@xml/secure_store_backup_rules"',
    'dataExtractionRules="@xml/secure_store_data_extraction_rules"',
  ]) {
    assert.ok(manifest.includes(`android:${attribute}`), `AndroidManifest.xml lacks ${attribute}`);
  }
}

/** No test here can run this Java, so at least see that an upgrade has not dropped it. */
function checkPlainViewPatch(): void {
  const [view = ''] = read('node_modules/react-native-pdf/android/src/main/java/org/wonday/pdf/PdfView.java');
  assert.match(
    view,
    /void recycle\(\)[^]*idle\.await[^]*super\.recycle\(\)/,
    'The PDF view does not wait for its renderer',
  );
}

function checkIos(): void {
  const [text = ''] = read('apps/mobile/ios/*/Info.plist');
  const info = parse(text);
  const reasons = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(
    reasons.sort(),
    ['Camera', 'LocalNetwork', 'Microphone', 'PhotoLibraryAdd'].map((name) => `NS${name}UsageDescription`),
  );
  // The development client writes a text of its own where the app has none.
  assert.match(info.NSLocalNetworkUsageDescription, /shared folders/);
  assert.deepEqual(
    { ...info.NSAppTransportSecurity },
    { NSAllowsLocalNetworking: true, NSAllowsArbitraryLoadsInWebContent: true },
  );
  assert.deepEqual(info.CFBundleDocumentTypes[0].LSItemContentTypes, ['com.adobe.pdf', 'com.lizardtech.djvu']);
  assert.equal(info.LSSupportsOpeningDocumentsInPlace, false);
  assert.equal(info.RCTAsyncStorageExcludeFromBackup, false);
  assert.ok(info.UIApplicationSceneManifest, 'Info.plist has no scene manifest');
  for (const scheme of ['djvupdfreader', 'org.djvupdfreader.app']) {
    assert.ok(info.CFBundleURLTypes[0].CFBundleURLSchemes.includes(scheme), `Info.plist lacks the scheme ${scheme}`);
  }
}

checkAndroid();
checkIos();
checkPlainViewPatch();
