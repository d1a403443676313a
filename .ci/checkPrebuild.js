// Generates the iOS and Android projects in a scratch folder, and checks what they ask of a phone.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import plainConfig from '../mobile/app.config.js';

const INPUTS = ['app.config.js', 'package.json', 'assets', 'modules', 'plugins'];

const EXPECTED = {
  'ios/Glassine/Info.plist': [
    /NSFaceIDUsageDescription<\/key>\s*<string>Glassine /,
    /NSCameraUsageDescription<\/key>\s*<string>Glassine /,
    /NSPhotoLibraryUsageDescription<\/key>\s*<string>Glassine /,
    /NSPhotoLibraryAddUsageDescription<\/key>\s*<string>Glassine /,
    /NSAllowsArbitraryLoads<\/key>\s*<false/,
    /^(?!.*(NSMicrophoneUsage|<string>audio<))/s,
    /<string>glassine<\/string>/,
    /UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate</,
    /ITSAppUsesNonExemptEncryption<\/key>\s*<true/,
    /ITSEncryptionExportComplianceCode<\/key>\s*<string>from-apple</,
  ],
  'ios/Glassine/Glassine.entitlements': [
    /aps-environment/,
    /applinks:photos\.example</,
    /com\.apple\.developer\.applesignin/,
    // By default, background uploads can read their parts while the phone is locked.
    /^(?!.*default-data-protection)/s,
  ],
  'ios/Glassine/AppDelegate.swift': [
    /class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider \{/,
    // Two plugins rewrite this method, and the scene's delegate now starts React Native.
    /didFinishLaunchingWithOptions.*isExcludedFromBackup = true.*reactNativeFactory = factory/s,
    /^(?!.*(startReactNative|UIWindow\(frame))/s,
  ],
  'android/app/src/main/AndroidManifest.xml': [
    /permission\.USE_BIOMETRIC"\/>/,
    /^(?!.*permission\.CAMERA" tools:node="remove")/s,
    /permission\.RECORD_AUDIO" tools:node="remove"/,
    /permission\.ACCESS_MEDIA_LOCATION"\/>/,
    /permission\.FOREGROUND_SERVICE"\/>/,
    /permission\.FOREGROUND_SERVICE_DATA_SYNC"\/>/,
    /permission\.WAKE_LOCK"\/>/,
    /\.RNBackgroundActionsTask" android:foregroundServiceType="dataSync"/,
    /@drawable\/notification_icon"/,
    /allowBackup="false"/,
    // Without this, Android hides the browsers that a client's link is passed to.
    /<queries>.*category\.BROWSABLE"\/>\s*<data android:scheme="https"\/>.*<\/queries>/s,
    /scheme="glassine"/,
    /autoVerify="true"/,
    /scheme="https" android:host="photos\.example" android:pathPrefix="\/s\/"/,
    /scheme="https" android:host="photos\.example" android:pathPrefix="\/join"/,
  ],
};

assert.doesNotMatch(JSON.stringify(plainConfig), /NonExemptEncryption/, 'That needs its code');

const scratch = mkdtempSync(path.join(tmpdir(), 'glassine-prebuild-'));
const project = path.join(scratch, 'mobile');

function run(...command) {
  const settings = { SERVER_URL: 'https://photos.example', EXPORT_COMPLIANCE_CODE: 'from-apple' };
  const env = { ...process.env, ...settings, EXPO_OFFLINE: '1' };
  return execFileSync('npx', command, { cwd: project, env, encoding: 'utf8', stdio: 'pipe' });
}

try {
  symlinkSync(path.resolve('node_modules'), path.join(scratch, 'node_modules'));
  cpSync('package.json', path.join(scratch, 'package.json'));
  for (const input of INPUTS)
    cpSync(path.join('mobile', input), path.join(project, input), { recursive: true });
  run('expo', 'prebuild', '--no-install');

  for (const [file, patterns] of Object.entries(EXPECTED)) {
    const text = readFileSync(path.join(project, file), 'utf8');
    for (const pattern of patterns) assert.match(text, pattern, `${file} fails ${pattern}`);
  }
  for (const platform of ['apple', 'android']) {
    const linked = run('expo-modules-autolinking', 'resolve', '--platform', platform, '--json');
    assert.match(linked, /StoreBillingModule/, `The billing module is not linked for ${platform}`);
  }
  console.log('Both native projects have their permissions, entitlements, links and billing.');
} finally {
  rmSync(scratch, { recursive: true });
}
