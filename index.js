import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativeServices } from './src/services/native';
import { NativeBuildConfig } from './src/services/native/specs/NativeBuildConfig';

const services = createNativeServices({ mediaBaseUrl: NativeBuildConfig.getMediaBaseUrl() });

function Root() {
  return createElement(App, { services });
}

AppRegistry.registerComponent(appName, () => Root);
