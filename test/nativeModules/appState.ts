import { DeviceEventEmitter, NativeModules } from 'react-native';

// The preset replaces the JavaScript of AppState too.
jest.unmock('react-native/Libraries/AppState/AppState');

NativeModules.AppState = {
  getConstants: () => ({ initialAppState: 'active' }),
  getCurrentAppState: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};

export function emitAppState(appState) {
  DeviceEventEmitter.emit('appStateDidChange', { app_state: appState });
}

beforeEach(() => emitAppState('active'));
