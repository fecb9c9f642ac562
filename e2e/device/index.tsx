import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { createNativeServices } from '../../src/native/createNativeServices';
import { ScenarioLauncher } from './ScenarioLauncher';

const nativeServices = createNativeServices();

function Root() {
  return <ScenarioLauncher nativeServices={nativeServices} />;
}

AppRegistry.registerComponent(appName, () => Root);
