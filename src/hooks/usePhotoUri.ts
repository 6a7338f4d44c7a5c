import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';
import { useServices } from './useServices';

export interface PhotoSource {
  /** Undefined while the photo is loading or unavailable. */
  uri: string | undefined;
  /** Reports that `uri` could not be displayed. */
  reportFailure: () => void;
}

// One reload replaces a purged or damaged file. After that, the next view retries.
const MAX_RELOAD_COUNT = 1;

/** `photoKey` must not change during the life of the component. */
export function usePhotoUri(photoKey: string): PhotoSource {
  const { photoCache, device } = useServices();
  // Undefined in a sheet, which belongs to no screen.
  const navigation = useContext(NavigationContext);
  const [uri, setUri] = useState(() => photoCache.getLastUri(photoKey));
  const [failureCount, setFailureCount] = useState(0);
  const shouldLoad = uri === undefined && failureCount <= MAX_RELOAD_COUNT;

  useEffect(() => {
    if (!shouldLoad) return;
    const controller = new AbortController();
    const loadPhoto = (): void => {
      // After a failure, the blurhash stays in place.
      photoCache.loadPhoto(photoKey, controller.signal).then(setUri, () => undefined);
    };
    loadPhoto();
    const unsubscribeFromForeground = device.subscribeToForeground(loadPhoto);
    const unsubscribeFromFocus = navigation?.addListener('focus', loadPhoto);
    return () => {
      controller.abort();
      unsubscribeFromForeground();
      unsubscribeFromFocus?.();
    };
  }, [device, navigation, photoCache, photoKey, shouldLoad]);

  const reportFailure = (): void => {
    void photoCache.evictPhoto(photoKey).then(() => {
      setFailureCount(count => count + 1);
      setUri(undefined);
    });
  };

  return { uri, reportFailure };
}
