import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useAppNavigation } from './useAppNavigation';
import { useOverlay } from './useOverlay';

/** While `shouldConfirm` is true, leaving the screen by any route opens `renderDialog` first. */
export function useLeaveConfirmation(
  shouldConfirm: boolean,
  renderDialog: (actions: { confirmLeave: () => void; cancelLeave: () => void }) => ReactElement,
): void {
  const navigation = useAppNavigation();
  const { openOverlay, closeOverlay } = useOverlay();
  usePreventRemove(shouldConfirm, ({ data }) => {
    const confirmLeave = (): void => {
      closeOverlay();
      navigation.dispatch(data.action);
    };
    openOverlay(renderDialog({ confirmLeave, cancelLeave: closeOverlay }));
  });
}
