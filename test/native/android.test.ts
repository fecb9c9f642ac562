import appConfig from '../../app.json';
import packageConfig from '../../package.json';
import { readProjectFile, readXmlElements } from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';

const [application] = readXmlElements(`${MAIN_DIRECTORY}/AndroidManifest.xml`, 'application');
const [activity] = readXmlElements(`${MAIN_DIRECTORY}/AndroidManifest.xml`, 'activity');
const mainActivity = readProjectFile(
  `${MAIN_DIRECTORY}/java/app/experiencejournal/MainActivity.kt`,
);
const buildScript = readProjectFile('android/app/build.gradle');

describe('backup', () => {
  test.each([
    ['android:allowBackup', 'false'],
    ['android:fullBackupContent', 'false'],
    ['android:dataExtractionRules', '@xml/data_extraction_rules'],
  ])('sets %s to %s', (attributeName, expectedValue) => {
    expect(application.getAttribute(attributeName)).toBe(expectedValue);
  });

  test.each(['cloud-backup', 'device-transfer'])('excludes all app data from %s', (tagName) => {
    const [rules] = readXmlElements(`${MAIN_DIRECTORY}/res/xml/data_extraction_rules.xml`, tagName);
    const excludedDomains = Array.from(rules.getElementsByTagName('exclude'))
      .filter((rule) => rule.getAttribute('path') === '.')
      .map((rule) => rule.getAttribute('domain'));

    expect(excludedDomains).toEqual(['root', 'file', 'database', 'sharedpref', 'external']);
  });
});

describe('app switcher', () => {
  test('hides the preview when the activity is created', () => {
    expect(mainActivity).toMatch(/fun onCreate\([^}]*hideAppSwitcherPreview\(\)/);
  });

  test('disables the preview screenshot from API 33', () => {
    expect(mainActivity).toMatch(/TIRAMISU\) \{\s*setRecentsScreenshotEnabled\(false\)/);
  });

  test('sets FLAG_SECURE below API 33', () => {
    expect(mainActivity).toMatch(
      /else \{[^}]*addFlags\(WindowManager\.LayoutParams\.FLAG_SECURE\)/,
    );
  });
});

describe('release signing', () => {
  test('never uses the debug key', () => {
    expect(buildScript.match(/signingConfigs\.\w+/g)).toEqual(['signingConfigs.release']);
  });

  test.each(['storePassword', 'keyAlias', 'keyPassword'])(
    'reads %s from a Gradle property',
    (settingName) => {
      expect(buildScript).toContain(`${settingName} project.property(`);
    },
  );
});

describe('activity', () => {
  test('sets the screens fragment factory before fragments are restored', () => {
    expect(mainActivity).toMatch(
      /fragmentFactory = RNScreensFragmentFactory\(\)\s*super\.onCreate/,
    );
  });

  test('opts out of predictive back, so that Back reaches React Native', () => {
    expect(application.getAttribute('android:enableOnBackInvokedCallback')).toBe('false');
  });

  test('hides its content on return from the background', () => {
    expect(mainActivity).toMatch(/fun onRestart\(\)[^}]*hideStaleContent\(\)/);
  });

  test('never hides its content without scheduling its return', () => {
    expect(mainActivity).not.toMatch(/alpha = 0f(?!\s*contentView\.postDelayed\(.*alpha = 1f)/);
  });

  test('themes the navigation bar when the configuration changes', () => {
    expect(mainActivity).toMatch(/fun onConfigurationChanged\([^}]*updateNavigationBar\(/);
  });

  test('stays in portrait', () => {
    expect(activity.getAttribute('android:screenOrientation')).toBe('portrait');
  });

  test('starts the component that index.js registers', () => {
    expect(mainActivity).toContain(`getMainComponentName(): String = "${appConfig.name}"`);
  });
});

test('shows "Journal" under the icon', () => {
  expect(readProjectFile(`${MAIN_DIRECTORY}/res/values/strings.xml`)).toContain(
    '<string name="app_name">Journal</string>',
  );
});

test('has the version of package.json', () => {
  expect(buildScript).toContain(`versionName "${packageConfig.version}"`);
});
