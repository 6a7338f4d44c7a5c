import type { ComponentType } from 'react';
import { AppRegistry } from 'react-native';
import type { Services } from '../../src/services/types';
import { emulateTextScale } from './emulateTextScale';
import { PreviewFrame } from './PreviewFrame';
import { parsePreviewOptions } from './previewOptions';
import { createPreviewServices } from './previewServices';

type AppComponent = ComponentType<{ services: Services }>;

/** A wider window shows the app in a phone frame. */
const MAX_UNFRAMED_WIDTH = 820;

function prepareApp(App: AppComponent): ComponentType {
  const options = parsePreviewOptions(location.search);
  const mediaBaseUrl = document.body.dataset.mediaBaseUrl ?? '/';
  const { services, controls } = createPreviewServices(options, mediaBaseUrl);
  window.gramwisePreview = controls;
  document.body.classList.add('app');
  document.body.classList.toggle('phone-insets', options.hasPhoneInsets);
  if (options.textScale !== null) controls.setTextScale = emulateTextScale(options.textScale);
  return () => <App services={services} />;
}

export function startPreview(App: AppComponent): void {
  const rootTag = document.getElementById('root');
  try {
    const Root = window.innerWidth > MAX_UNFRAMED_WIDTH ? PreviewFrame : prepareApp(App);
    AppRegistry.registerComponent('Preview', () => Root);
    AppRegistry.runApplication('Preview', { rootTag });
  } catch (error) {
    rootTag?.firstElementChild?.replaceChildren(String(error));
    throw error;
  }
}
