// Both native builds read this variable. Without it they bundle index.js.
const ENTRY_FILE = 'e2e/device/index.tsx';

/** @type {Detox.DetoxConfig} */
module.exports = {
  testRunner: {
    args: { $0: 'jest', config: 'e2e/device/jest.config.js' },
    jest: { setupTimeout: 300_000 },
  },
  configurations: {
    android: {
      device: { type: 'android.emulator', device: { avdName: process.env.AVD_NAME ?? 'Pixel_9' } },
      // Detox reaches the app through a socket, which only a debug build has the permission for.
      app: {
        type: 'android.apk',
        binaryPath: 'android/app/build/outputs/apk/debug/app-debug.apk',
        build: `cd android && ENTRY_FILE=${ENTRY_FILE} ./gradlew app:assembleDebug app:assembleDebugAndroidTest -PbundleInDebug`,
      },
    },
    ios: {
      device: {
        type: 'ios.simulator',
        device: { type: process.env.SIMULATOR_TYPE ?? 'iPhone 17' },
      },
      app: {
        type: 'ios.app',
        binaryPath: 'ios/build/Build/Products/Release-iphonesimulator/Journal.app',
        build: `xcodebuild -workspace ios/Journal.xcworkspace -scheme Journal -configuration Release -sdk iphonesimulator -derivedDataPath ios/build ENTRY_FILE=${ENTRY_FILE}`,
      },
    },
  },
};
