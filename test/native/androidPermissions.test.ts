import { existsSync, readdirSync } from 'node:fs';
import packageLock from '../../package-lock.json';
import { readXmlElements, resolveProjectPath } from './projectFiles';

const MAIN_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const DEBUG_MANIFEST = 'android/app/src/debug/AndroidManifest.xml';
const RELEASE_MANIFEST = 'android/app/src/release/AndroidManifest.xml';

function readPermissions(manifestPath) {
  const elements = ['uses-permission', 'uses-permission-sdk-23'].flatMap((tagName) =>
    readXmlElements(manifestPath, tagName),
  );
  const isRemoval = (element) => element.getAttribute('tools:node') === 'remove';
  const getPermissionName = (element) => element.getAttribute('android:name');
  return {
    requested: elements.filter((element) => !isRemoval(element)).map(getPermissionName),
    removed: elements.filter(isRemoval).map(getPermissionName),
  };
}

/** Returns the manifests of the installed npm packages, except those of debug source sets. */
function listPackageManifests() {
  return Object.keys(packageLock.packages)
    .filter((packagePath) => packagePath.startsWith('node_modules/'))
    .flatMap((packagePath) => [`${packagePath}/android/src`, `${packagePath}/ReactAndroid/src`])
    .filter((directory) => existsSync(resolveProjectPath(directory)))
    .flatMap((directory) =>
      readdirSync(resolveProjectPath(directory), { recursive: true })
        .filter((file) => /AndroidManifest\w*\.xml$/.test(file) && !file.startsWith('debug'))
        .map((file) => `${directory}/${file}`),
    );
}

const packagePermissions = listPackageManifests().flatMap(
  (manifestPath) => readPermissions(manifestPath).requested,
);

test.each([MAIN_MANIFEST, RELEASE_MANIFEST])('%s requests no permission', (manifestPath) => {
  expect(readPermissions(manifestPath).requested).toEqual([]);
});

test('a debug build requests only INTERNET', () => {
  expect(readPermissions(DEBUG_MANIFEST).requested).toEqual(['android.permission.INTERNET']);
});

test('npm packages request only ACCESS_NETWORK_STATE', () => {
  expect(packagePermissions).toEqual(['android.permission.ACCESS_NETWORK_STATE']);
});

test('a release build removes every permission that an npm package requests', () => {
  expect(readPermissions(RELEASE_MANIFEST).removed).toEqual(
    expect.arrayContaining(packagePermissions),
  );
});

test('a release build removes INTERNET, which a Maven dependency could request', () => {
  expect(readPermissions(RELEASE_MANIFEST).removed).toContain('android.permission.INTERNET');
});
