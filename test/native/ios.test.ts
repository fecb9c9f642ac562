import plist from 'plist';
import appConfig from '../../app.json';
import packageConfig from '../../package.json';
import { readProjectFile } from './projectFiles';

const infoPlist = plist.parse(readProjectFile('ios/Journal/Info.plist'));
const privacyManifest = plist.parse(readProjectFile('ios/Journal/PrivacyInfo.xcprivacy'));
const appDelegate = readProjectFile('ios/Journal/AppDelegate.swift');
const sceneDelegate = readProjectFile('ios/Journal/SceneDelegate.swift');
const xcodeProject = readProjectFile('ios/Journal.xcodeproj/project.pbxproj');

/** Returns the distinct values of a setting across the build configurations. */
function listBuildSettingValues(settingName) {
  const matches = xcodeProject.matchAll(new RegExp(`${settingName} = (.*);`, 'g'));
  return [...new Set(Array.from(matches, ([, value]) => value))];
}

describe('storage directory', () => {
  test('is protected on every launch', () => {
    expect(appDelegate).toMatch(
      /didFinishLaunchingWithOptions[^}]*try protectStorageDirectory\(\)/,
    );
  });

  test('is Application Support/<bundle identifier>/async-storage', () => {
    expect(appDelegate).toMatch(
      /\.applicationSupportDirectory.*\s*\.appendingPathComponent\(bundleIdentifier.*\s*\.appendingPathComponent\("async-storage"/,
    );
  });

  test('is excluded from backups', () => {
    expect(appDelegate).toMatch(/isExcludedFromBackup = true\s*try directory\.setResourceValues/);
  });

  test('has complete file protection', () => {
    expect(appDelegate).toContain('[.protectionKey: FileProtectionType.complete]');
  });
});

describe('app switcher cover', () => {
  test('shows when the scene resigns active', () => {
    expect(sceneDelegate).toMatch(/func sceneWillResignActive((?!func ).)*isHidden = false/s);
  });

  test('is above alerts', () => {
    expect(sceneDelegate).toContain('coverWindow?.windowLevel = UIWindow.Level.alert + 2');
  });

  test('hides when the scene becomes active', () => {
    expect(sceneDelegate).toMatch(/func sceneDidBecomeActive[^}]*isHidden = true/);
  });
});

describe('file picker', () => {
  test('is canceled when the scene enters the background', () => {
    expect(sceneDelegate).toMatch(/func sceneDidEnterBackground[^}]*cancelFilePicker\(\)/);
  });

  test('is canceled through the delegate method that settles the promise of the library', () => {
    const pickerBase = readProjectFile(
      'node_modules/@react-native-documents/picker/ios/swift/PickerBase.swift',
    );

    expect(sceneDelegate).toContain('picker.delegate?.documentPickerWasCancelled?(picker)');
    expect(pickerBase).toMatch(/func documentPickerWasCancelled[^}]*rejectAsUserCancelled/);
  });
});

describe('privacy manifest', () => {
  test('declares no tracking', () => {
    expect(privacyManifest.NSPrivacyTracking).toBe(false);
  });

  test('declares no collected data', () => {
    expect(privacyManifest.NSPrivacyCollectedDataTypes).toEqual([]);
  });

  test('declares the APIs that React Native calls', () => {
    const apiTypes = privacyManifest.NSPrivacyAccessedAPITypes.map(
      (entry) => entry.NSPrivacyAccessedAPIType,
    );

    expect(apiTypes.sort()).toEqual([
      'NSPrivacyAccessedAPICategoryFileTimestamp',
      'NSPrivacyAccessedAPICategorySystemBootTime',
      'NSPrivacyAccessedAPICategoryUserDefaults',
    ]);
  });

  test('is copied into the app', () => {
    expect(xcodeProject).toContain('/* PrivacyInfo.xcprivacy in Resources */,');
  });

  test('need not cover the file library, whose undeclared calls are compiled out', () => {
    expect(readProjectFile('ios/Podfile')).toMatch(/^\$RNFANoPrivacyAPI = true$/m);
  });
});

test('has no permission usage string', () => {
  expect(Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
});

test('has no entitlement, so no iCloud container', () => {
  expect(listBuildSettingValues('CODE_SIGN_ENTITLEMENTS')).toEqual([]);
});

test('targets iPhone only', () => {
  expect(listBuildSettingValues('TARGETED_DEVICE_FAMILY')).toEqual(['1']);
});

test('stays in portrait', () => {
  expect(infoPlist.UISupportedInterfaceOrientations).toEqual(['UIInterfaceOrientationPortrait']);
});

test('starts the component that index.js registers', () => {
  expect(sceneDelegate).toContain(`withModuleName: "${appConfig.name}"`);
});

test('shows "Journal" under the icon', () => {
  expect(infoPlist.CFBundleDisplayName).toBe('Journal');
});

test('has the version of package.json', () => {
  expect(listBuildSettingValues('MARKETING_VERSION')).toEqual([packageConfig.version]);
});
