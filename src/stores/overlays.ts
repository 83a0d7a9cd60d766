import { create } from 'zustand';

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

export interface Confirmation {
  title: string;
  /** States the consequence. */
  message: string;
  /** A specific verb. */
  confirmLabel: string;
  isDestructive?: boolean;
  /** A second way forward, besides cancelling. */
  alternativeLabel?: string;
}

export type Choice = 'confirm' | 'alternative' | 'cancel';

interface OverlayState {
  toast: (Toast & { id: number }) | null;
  confirmation: (Confirmation & { resolve: (choice: Choice) => void }) | null;
  openSheetCount: number;
}

export const useOverlayStore = create<OverlayState>(() => ({ toast: null, confirmation: null, openSheetCount: 0 }));

/** Counts a sheet as open until the returned function is called. */
export function registerSheet(): () => void {
  const addToCount = (change: number) =>
    useOverlayStore.setState(({ openSheetCount }) => ({ openSheetCount: openSheetCount + change }));
  addToCount(1);
  return () => addToCount(-1);
}

export function showToast(toast: Toast): void {
  useOverlayStore.setState((state) => ({ toast: { ...toast, id: (state.toast?.id ?? 0) + 1 } }));
}

export function askChoice(confirmation: Confirmation): Promise<Choice> {
  return new Promise((resolve) => {
    useOverlayStore.getState().confirmation?.resolve('cancel');
    useOverlayStore.setState({ confirmation: { ...confirmation, resolve } });
  });
}

export async function askConfirmation(confirmation: Confirmation): Promise<boolean> {
  return (await askChoice(confirmation)) === 'confirm';
}
