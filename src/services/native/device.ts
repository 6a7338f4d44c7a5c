import { Appearance, Vibration } from 'react-native';
import { subscribeToForeground } from '../system';
import type { Device } from '../types';
import { NativeDevice } from './specs/NativeDevice';

export const nativeDevice: Device = {
  getLocaleTags: () => NativeDevice.getLocaleTags(),
  setKeepAwake: isEnabled => NativeDevice.setKeepAwake(isEnabled),
  setTheme: theme => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  vibrate: () => Vibration.vibrate(),
  subscribeToForeground,
};
