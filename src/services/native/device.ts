import { Vibration } from 'react-native';
import { subscribeToForeground } from '../system';
import type { Device } from '../types';
import { NativeDevice } from './specs/NativeDevice';

export const nativeDevice: Device = {
  getLocaleTags: () => NativeDevice.getLocaleTags(),
  setKeepAwake: isEnabled => NativeDevice.setKeepAwake(isEnabled),
  vibrate: () => Vibration.vibrate(),
  subscribeToForeground,
};
