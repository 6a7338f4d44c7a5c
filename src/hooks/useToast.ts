import { createContext, useContext } from 'react';

export interface Toast {
  message: string;
  tone: 'success' | 'info' | 'error';
  /** Adds an Undo button. */
  onUndo?: () => void;
}

export type ShowToast = (toast: Toast) => void;

export const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) throw new Error('useToast was called outside ToastProvider.');
  return showToast;
}
