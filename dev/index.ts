import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { App } from '../src/App';
import { createNativeServices } from '../src/services/native';
import { NativeBuildConfig } from '../src/services/native/specs/NativeBuildConfig';
import type { Services } from '../src/services/types';
import { createFakeBilling } from './billing.fake';
import { MEDIA_PORT } from './serverAddresses';

// An iOS simulator shares the computer's localhost. Android needs `adb reverse` for the port.
// A physical iPhone needs the MEDIA_BASE_URL build setting.
const mediaBaseUrl = NativeBuildConfig.getMediaBaseUrl() || `http://localhost:${MEDIA_PORT}`;
const nativeServices = createNativeServices({ mediaBaseUrl });
const services: Services = { ...nativeServices, billing: createFakeBilling(nativeServices.clock) };

function Root() {
  return createElement(App, { services });
}

AppRegistry.registerComponent(appName, () => Root);
