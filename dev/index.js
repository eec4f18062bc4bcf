import 'react-native-get-random-values';
import '../global.css';
import {AppRegistry, Platform} from 'react-native';
import {name as appName} from '../app.json';
import {registerHeadlessTask} from '../src/native/backgroundScheduler';
import {createDeviceServices} from '../src/native/deviceServices';
import {runBackgroundTask} from '../src/store/actions/lifecycle';
import {DevApp} from './DevApp';
import {createDevEnvironment} from './devEnvironment';

// The Android emulator reaches the computer's loopback at 10.0.2.2.
const host =
  process.env.PORCHLIGHT_DEV_HOST ??
  Platform.select({android: '10.0.2.2', ios: 'localhost'});

const environment = createDevEnvironment({
  deviceServices: createDeviceServices(),
  serverUrl: `http://${host}:3000`,
  mockServerUrl: `http://${host}:4010`,
});

function Root() {
  return <DevApp environment={environment} />;
}

AppRegistry.registerComponent(appName, () => Root);
registerHeadlessTask(() => runBackgroundTask(environment.runtime));
