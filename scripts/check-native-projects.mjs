// Generates the iOS and Android projects in scratch copies, without and with Firebase, and checks them.
// Nothing is compiled: that needs Xcode and the Android SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import plistModule from '@expo/plist';
import plugins from 'expo/config-plugins.js';

const plist = plistModule.default;
const APP_ID = 'org.example.mescerto';
const GROUPS = { 'com.apple.security.application-groups': [`group.${APP_ID}`] };
const COPIED = [
  'app.config.ts',
  'package.json',
  'react-native.config.js',
  'theme.config.js',
  'assets',
  'plugins',
  'shared',
  'targets',
];

/** After Gradle has merged the libraries' manifests into the app's. */
const ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'READ_CONTACTS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
  'WAKE_LOCK',
  'WRITE_EXTERNAL_STORAGE',
];
const IOS_PERMISSIONS = ['Camera', 'Contacts', 'LocalNetwork', 'PhotoLibrary'];

const FIREBASE_FILES = {
  'google-services.json': JSON.stringify({
    client: [{ client_info: { android_client_info: { package_name: APP_ID } } }],
  }),
  'GoogleService-Info.plist': plist.build({ BUNDLE_ID: APP_ID }),
};

function project(folder, serverUrl) {
  const env = {
    ...process.env,
    EXPO_NO_TELEMETRY: '1',
    EXPO_OFFLINE: '1',
    APP_ID,
    APPLE_TEAM_ID: 'ABCDE12345',
    EXPO_PUBLIC_SERVER_URL: serverUrl,
  };
  const run = (script, ...args) =>
    execFileSync(process.execPath, [join('node_modules/expo/bin', script), ...args], {
      cwd: folder,
      env,
      encoding: 'utf8',
    });
  run('cli', 'prebuild', '--clean', '--no-install', '--template', resolve('node_modules/expo/template.tgz'));
  return {
    path: (name) => join(folder, name),
    read: (name) => readFileSync(join(folder, name), 'utf8'),
    linked: (platform) =>
      JSON.parse(run('autolinking', 'react-native-config', '--platform', platform, '--json')).dependencies,
    expoModules: (platform) => JSON.parse(run('autolinking', 'search', '--platform', platform, '--json')),
  };
}

async function readManifest(path) {
  return (await plugins.AndroidConfig.Manifest.readAndroidManifestAsync(path)).manifest;
}

async function checkAndroid({ path, read, linked, expoModules }, { firebase, plainHttp }) {
  const manifest = await readManifest(path('android/app/src/main/AndroidManifest.xml'));
  const [application] = manifest.application;
  const libraries = linked('android');

  const roots = [
    ...Object.values(libraries).map(({ root }) => root),
    ...Object.values(expoModules('android')).map((module) => module.path),
  ];
  const libraryManifests = roots
    .map((root) => join(root, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync);
  const asked = [manifest, ...(await Promise.all(libraryManifests.map(readManifest)))].flatMap(
    (each) => each['uses-permission'] ?? [],
  );
  const nameOf = ({ $ }) => $['android:name'].replace('android.permission.', '');
  const removed = asked.filter(({ $ }) => $['tools:node'] === 'remove').map(nameOf);
  assert.deepEqual(
    [...new Set(asked.map(nameOf))].filter((name) => !removed.includes(name)).sort(),
    ANDROID_PERMISSIONS,
  );
  assert.equal(
    asked.find((each) => nameOf(each) === 'WRITE_EXTERNAL_STORAGE').$['android:maxSdkVersion'],
    '28',
  );

  assert.equal(application.$['android:allowBackup'], 'false');
  assert.equal(application.$['android:usesCleartextTraffic'], String(plainHttp));
  assert.match(JSON.stringify(application.activity), /"android:scheme":"mescerto"/);
  assert.deepEqual(
    application.receiver.map(({ $ }) => $['android:label']),
    ['Agenda', 'Minhas aulas'],
  );
  for (const name of ['Schedule', 'Sessions']) {
    assert.match(
      read(`android/app/src/main/java/${APP_ID.replaceAll('.', '/')}/widget/${name}.java`),
      /extends RNWidgetProvider/,
    );
    assert.match(
      read(`android/app/src/main/res/xml/widgetprovider_${name.toLowerCase()}.xml`),
      /updatePeriodMillis="1800000"/,
    );
  }
  assert.ok(libraries['react-native-android-widget']);
  assert.equal('@react-native-firebase/crashlytics' in libraries, firebase);
  assert.equal(read('android/app/build.gradle').includes('com.google.firebase.crashlytics'), firebase);
}

function checkIos({ path, read, linked, expoModules }, { firebase }) {
  const parse = (name) => JSON.parse(JSON.stringify(plist.parse(read(name))));
  const app = `ios/${plugins.IOSConfig.XcodeUtils.getProjectName(path('.'))}`;
  const info = parse(`${app}/Info.plist`);
  const reasons = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(
    reasons.sort(),
    IOS_PERMISSIONS.map((name) => `NS${name}UsageDescription`),
  );
  for (const key of reasons) assert.match(info[key], /^O Mês Certo /);
  assert.ok(info.CFBundleURLTypes.some((type) => type.CFBundleURLSchemes.includes('mescerto')));
  assert.ok(info.UIBackgroundModes.includes('processing'));

  const xcode = read(`${app}.xcodeproj/project.pbxproj`);
  assert.ok(xcode.includes(`${APP_ID}.widgets`) && xcode.includes('com.apple.product-type.app-extension'));
  const entitlements = new Set(
    [...xcode.matchAll(/CODE_SIGN_ENTITLEMENTS = "?([^";]+)/g)].map(([, file]) => file),
  );
  assert.deepEqual(
    [...entitlements].map((file) => parse(join('ios', file))),
    [GROUPS, GROUPS],
  );
  assert.ok(expoModules('apple')['@bacons/apple-targets']);

  assert.equal('@react-native-firebase/crashlytics' in linked('ios'), firebase);
  assert.equal(read(`${app}/AppDelegate.swift`).includes('FirebaseApp.configure()'), firebase);
  assert.equal(read('ios/Podfile').includes('$RNFirebaseDisableSPM = true'), firebase);
}

for (const variant of [
  { firebase: false, plainHttp: true },
  { firebase: true, plainHttp: false },
]) {
  const folder = mkdtempSync(join(tmpdir(), 'mescerto-prebuild-'));
  try {
    for (const name of COPIED) cpSync(name, join(folder, name), { recursive: true });
    symlinkSync(resolve('node_modules'), join(folder, 'node_modules'), 'junction');
    if (variant.firebase)
      for (const [name, text] of Object.entries(FIREBASE_FILES)) writeFileSync(join(folder, name), text);

    const generated = project(folder, `${variant.plainHttp ? 'http' : 'https'}://server.example`);
    await checkAndroid(generated, variant);
    checkIos(generated, variant);
    console.log(
      `The iOS and Android projects are as expected ${variant.firebase ? 'with' : 'without'} Firebase.`,
    );
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}
