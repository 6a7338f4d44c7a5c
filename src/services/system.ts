import { AppState, Linking } from 'react-native';
import type { Clock, Links, Unsubscribe } from './types';

export const systemClock: Clock = {
  getNow: () => new Date(),
};

export const systemLinks: Links = {
  async getInitialUrl() {
    return (await Linking.getInitialURL()) ?? null;
  },
  subscribeToUrls(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
  async openUrl(url) {
    await Linking.openURL(url);
  },
};

export function subscribeToForeground(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', status => {
    if (status === 'active') listener();
  });
  return () => subscription.remove();
}
