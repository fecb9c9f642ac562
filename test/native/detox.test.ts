import detoxConfig from '../../.detoxrc';
import { readProjectFile, readXmlElements } from './projectFiles';

const buildScript = readProjectFile('android/app/build.gradle');
const [application] = readXmlElements('android/app/src/main/AndroidManifest.xml', 'application');

describe('the Detox entry point', () => {
  test.each(['android', 'ios'])('is selected by the %s build command', (platform) => {
    expect(detoxConfig.configurations[platform].app.build).toContain(
      'ENTRY_FILE=e2e/device/index.tsx',
    );
  });

  test.each([
    'android/app/build.gradle',
    'android/gradle.properties',
    'ios/.xcode.env',
    'ios/Journal.xcodeproj/project.pbxproj',
  ])('is not selected by %s', (filePath) => {
    expect(readProjectFile(filePath)).not.toMatch(/entry_?file/i);
  });
});

describe('Android', () => {
  test('links Detox only into the test APK', () => {
    expect(buildScript.match(/\w+(?=\("com\.wix:detox)/g)).toEqual(['androidTestImplementation']);
  });

  test('runs instrumented tests with AndroidJUnitRunner', () => {
    expect(buildScript).toContain(
      'testInstrumentationRunner "androidx.test.runner.AndroidJUnitRunner"',
    );
  });

  test('leaves cleartext traffic to the placeholder that only debug builds enable', () => {
    expect(application.getAttribute('android:usesCleartextTraffic')).toBe(
      '${usesCleartextTraffic}',
    );
  });

  test('has no network security configuration that would override the placeholder', () => {
    expect(application.hasAttribute('android:networkSecurityConfig')).toBe(false);
  });
});
