// uuid needs `crypto.getRandomValues`, which Hermes lacks.
import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {App} from './App';
import {name} from './app.json';
import {createDeviceServices} from './services/device';

// tooling/inlineServiceUrl.js writes the address in while bundling.
const services = createDeviceServices(process.env.ANALYSIS_SERVICE_URL);

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(name, () => Root);
