import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

import type { LabeledAction } from './Notice';

export interface Toast {
  message: string;
  tone: 'success' | 'info' | 'warning' | 'danger';
  action?: LabeledAction;
}

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface OverlayState {
  toast: Toast | null;
  confirmation: (Confirmation & { resolve: (isConfirmed: boolean) => void }) | null;
  /** The mounted `OverlayHost`s. The last is in the frontmost sheet and shows the overlays. */
  hostIds: string[];
}

export const useOverlayStore = create<OverlayState>(() => ({
  toast: null,
  confirmation: null,
  hostIds: [],
}));

export function showToast(
  message: string,
  tone: Toast['tone'] = 'success',
  action?: LabeledAction
): void {
  useOverlayStore.setState({ toast: { message, tone, action } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
  useOverlayStore.setState({ toast: null });
}

/** Opens a dialog, for actions that are hard to undo. Resolves to whether the user confirmed. */
export function askConfirmation(confirmation: Confirmation): Promise<boolean> {
  answerConfirmation(false);
  return new Promise(resolve =>
    useOverlayStore.setState({ confirmation: { ...confirmation, resolve } })
  );
}

export function answerConfirmation(isConfirmed: boolean): void {
  const { confirmation } = useOverlayStore.getState();
  useOverlayStore.setState({ confirmation: null });
  confirmation?.resolve(isConfirmed);
}
