import { Fragment, useEffect, useMemo, useRef, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Keyboard, Modal, StyleSheet, View } from 'react-native';
import { ANIMATION_DURATION_MS } from '../../hooks/useAnimatedNumber';
import { OverlayContext } from '../../hooks/useOverlay';
import type { Overlay } from '../../hooks/useOverlay';
import { DiscardDialog } from './DiscardDialog';
import { OverlayLayer } from './OverlayLayer';

interface OverlayState {
  /** Differs for each opened content, so that its state starts fresh. */
  key: number;
  /** Changes when the modal must be presented anew. */
  modalKey: number;
  content: ReactElement;
  phase: 'open' | 'confirmingDiscard' | 'closing';
  /** Opens once the user has agreed to discard the unsaved input of `content`. */
  nextContent?: ReactElement;
}

/**
 * Shows every sheet and dialog in one `Modal`, because iOS cannot present a modal while another
 * is being dismissed.
 */
export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const [state, setState] = useState<OverlayState | null>(null);
  const hasUnsavedInput = useRef(false);
  const presentedModalKey = useRef<number | null>(null);
  const openCount = useRef(0);

  const overlay = useMemo((): Overlay => {
    const setPhase = (phase: OverlayState['phase']): void => {
      Keyboard.dismiss();
      setState(current =>
        current && current.phase !== 'closing'
          ? { ...current, phase, nextContent: undefined }
          : current,
      );
    };
    return {
      openOverlay: content => {
        Keyboard.dismiss();
        const key = ++openCount.current;
        const mustConfirm = hasUnsavedInput.current;
        setState(current => {
          if (mustConfirm && current && current.phase !== 'closing') {
            return { ...current, phase: 'confirmingDiscard', nextContent: content };
          }
          // iOS drops a modal that opens over a system sheet, and never presents it later.
          const isPresented = current !== null && current.modalKey === presentedModalKey.current;
          return { key, modalKey: isPresented ? current.modalKey : key, content, phase: 'open' };
        });
      },
      closeOverlay: () => setPhase('closing'),
      dismissOverlay: () => setPhase(hasUnsavedInput.current ? 'confirmingDiscard' : 'closing'),
      setHasUnsavedInput: value => {
        hasUnsavedInput.current = value;
      },
    };
  }, []);

  const isClosing = state?.phase === 'closing';
  useEffect(() => {
    if (!isClosing) return;
    const timer = setTimeout(() => setState(null), ANIMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isClosing]);

  const isConfirming = state?.phase === 'confirmingDiscard';
  const resumeEditing = (): void => setState(current => current && { ...current, phase: 'open' });
  const discardInput = (): void => {
    overlay.closeOverlay();
    if (state?.nextContent) overlay.openOverlay(state.nextContent);
  };

  return (
    <OverlayContext value={overlay}>
      {children}
      {state && (
        <Modal
          key={state.modalKey}
          onShow={() => {
            presentedModalKey.current = state.modalKey;
          }}
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          supportedOrientations={['portrait', 'landscape']}
          onRequestClose={isConfirming ? resumeEditing : overlay.dismissOverlay}
        >
          <View style={StyleSheet.absoluteFill} aria-hidden={isConfirming}>
            <OverlayLayer isVisible={!isClosing} onPressBackdrop={overlay.dismissOverlay}>
              <Fragment key={state.key}>{state.content}</Fragment>
            </OverlayLayer>
          </View>
          {isConfirming && (
            <OverlayLayer isVisible onPressBackdrop={resumeEditing}>
              <DiscardDialog onDiscard={discardInput} onKeepEditing={resumeEditing} />
            </OverlayLayer>
          )}
        </Modal>
      )}
    </OverlayContext>
  );
}
