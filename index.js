import 'react-native-get-random-values';
import './global.css';
import {AppRegistry, Platform} from 'react-native';
import {name as appName} from './app.json';
import {App} from './src/App';
import {registerHeadlessTask} from './src/native/backgroundScheduler';
import {createDeviceServices} from './src/native/deviceServices';
import {createApiClient} from './src/services/apiClient';
import {createServerServices} from './src/services/services';
import {createUnavailableBilling} from './src/services/unavailableBilling';
import {runBackgroundTask} from './src/store/actions/lifecycle';
import {getRuntime} from './src/store/runtime';

const SUBSCRIPTIONS_URL = Platform.select({
  ios: 'https://apps.apple.com/account/subscriptions',
  android: 'https://play.google.com/store/account/subscriptions',
});

const deviceServices = createDeviceServices();
const services = {
  ...deviceServices,
  // babel.config.js validates and inlines the variable.
  ...createServerServices(createApiClient(process.env.PORCHLIGHT_SERVER_URL)),
  billing: createUnavailableBilling(
    deviceServices.linkOpener,
    SUBSCRIPTIONS_URL,
  ),
};

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
registerHeadlessTask(() => runBackgroundTask(getRuntime(services)));
