import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useAppNavigation } from './useAppNavigation';
import { useOverlay } from './useOverlay';

/** While `shouldConfirm` is true, leaving the screen by any route opens `renderDialog` first. */
export function useLeaveConfirmation(
  shouldConfirm: boolean,
  renderDialog: (actions: { leave: () => void; stay: () => void }) => ReactElement,
): void {
  const navigation = useAppNavigation();
  const { openOverlay, closeOverlay } = useOverlay();
  usePreventRemove(shouldConfirm, ({ data }) => {
    const leave = (): void => {
      closeOverlay();
      navigation.dispatch(data.action);
    };
    openOverlay(renderDialog({ leave, stay: closeOverlay }));
  });
}
