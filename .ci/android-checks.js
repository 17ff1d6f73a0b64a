// Run by .ci/android on what it generated.
const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { test } = require('node:test');

const { Manifest } = require('expo/config-plugins').AndroidConfig;

const { BUNDLE_DIR, ANDROID_DIR, LINKED_JSON } = process.env;
const USB_ATTACHED = 'android.hardware.usb.action.USB_DEVICE_ATTACHED';

const readText = (...parts) => fs.readFileSync(path.join(...parts), 'utf8');
const nameOf = (element) => element.$['android:name'];
const manifestPath = (project, variant) =>
  path.join(project, 'src', variant, 'AndroidManifest.xml');
const appManifest = (variant) =>
  Manifest.readAndroidManifestAsync(manifestPath(path.join(ANDROID_DIR, 'app'), variant));

const exported = JSON.parse(readText(BUNDLE_DIR, 'metadata.json')).fileMetadata.android;
const { sources, sourcesContent } = JSON.parse(readText(BUNDLE_DIR, `${exported.bundle}.map`));
const linked = JSON.parse(readText(LINKED_JSON)).modules.flatMap((module) => module.projects);

test('the bundle starts from the real entry and holds nothing from dev/ or the tests', () => {
  const ours = sources.filter((source) => !source.includes('node_modules'));
  assert.ok(ours.includes('/src/platform/androidServices.ts'));
  assert.deepEqual(
    ours.filter((source) => /^\/(dev|test)\/|\/__tests__\//.test(source)),
    [],
  );
});

test('the bundle takes the stubs from esptool-js, and none of its code', () => {
  // JSON leaves no trace in a source map, so whatever the map names is code.
  assert.deepEqual(
    sources.filter((source) => source.includes('/esptool-js/')),
    [],
  );
  const stub = require('esptool-js/lib/targets/stub_flasher/esp32.json');
  assert.ok(readText(BUNDLE_DIR, exported.bundle).includes(stub.text));
});

test('the bundle holds the styles that NativeWind compiled', () => {
  const styles = sources.findIndex((source) => source.includes('css-interop/.cache/android'));
  assert.match(sourcesContent[styles], /bg-card/);
});

test('the bundle holds web streams, which zip.js needs to load and Hermes lacks', () => {
  assert.ok(sources.some((source) => source.endsWith('/expo/virtual/streams.js')));
});

test('every sample firmware ships', () => {
  const shipped = exported.assets.filter((asset) => asset.ext === 'bin');
  assert.equal(shipped.length, fs.readdirSync('assets/samples').length);
});

test('autolinking finds each local module, and every class it names exists', async () => {
  const folders = fs.readdirSync('modules').map((name) => path.resolve('modules', name, 'android'));
  for (const folder of folders.filter(fs.existsSync)) {
    const project = linked.find(({ sourceDir }) => sourceDir === folder);
    assert.ok(project, `${folder} is not linked`);

    const { manifest } = await Manifest.readAndroidManifestAsync(manifestPath(folder, 'main'));
    const { activity = [], service = [] } = manifest.application?.[0] ?? {};
    const modules = project.modules.map(({ classifier }) => classifier);
    for (const name of [...modules, ...activity.map(nameOf), ...service.map(nameOf)]) {
      const parts = name.split('.');
      const source = readText(folder, 'src/main/java', `${parts.join('/')}.kt`);
      assert.ok(source.includes(`\nclass ${parts.pop()} `), `${name} is not declared`);
      assert.ok(source.startsWith(`package ${parts.join('.')}\n`), `${name} is in another package`);
    }
  }
});

test('a release asks only for what a background flash needs', async () => {
  const app = path.join(ANDROID_DIR, 'app');
  const files = [
    manifestPath(app, 'release'),
    manifestPath(app, 'main'),
    ...linked.map(({ sourceDir }) => manifestPath(sourceDir, 'main')).filter(fs.existsSync),
  ];
  const manifests = await Promise.all(files.map(Manifest.readAndroidManifestAsync));
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const removed = entries.filter((entry) => entry.$['tools:node'] === 'remove').map(nameOf);
  const asked = new Set(entries.map(nameOf).filter((name) => !removed.includes(name)));

  assert.deepEqual([...asked].sort(), [
    'android.permission.FOREGROUND_SERVICE',
    'android.permission.FOREGROUND_SERVICE_CONNECTED_DEVICE',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.WAKE_LOCK',
  ]);
});

test('cloud backup and mirrored layouts are off', async () => {
  const application = Manifest.getMainApplicationOrThrow(await appManifest('main'));
  assert.equal(application.$['android:allowBackup'], 'false');
  assert.equal(application.$['android:supportsRtl'], 'false');
});

test('attaching a board opens the one main activity', async () => {
  const activity = Manifest.getMainActivityOrThrow(await appManifest('main'));
  const actions = activity['intent-filter'].flatMap((filter) => filter.action.map(nameOf));
  const filter = activity['meta-data'].find((item) => nameOf(item) === USB_ATTACHED);
  const resource = `${filter.$['android:resource'].slice(1)}.xml`;

  assert.equal(activity.$['android:launchMode'], 'singleTask');
  assert.ok(actions.includes(USB_ATTACHED));
  assert.match(readText('modules/usb-serial/android/src/main/res', resource), /<usb-device /);
});

test('Gradle can find the USB library and the release key', () => {
  assert.match(readText(ANDROID_DIR, 'build.gradle'), /jitpack\.io/);
  const [, script] = readText(ANDROID_DIR, 'app/build.gradle').match(/'(\S+signing\.gradle)'/);
  assert.match(readText(ANDROID_DIR, script), /BOOTPIN_KEYSTORE/);
});
