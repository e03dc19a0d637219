import { create } from 'zustand';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface DialogState {
  pending: (Confirmation & { resolve: (isConfirmed: boolean) => void }) | null;
}

export const useDialogStore = create<DialogState>(() => ({ pending: null }));

export function closeDialog(isConfirmed: boolean): void {
  const { pending } = useDialogStore.getState();
  useDialogStore.setState({ pending: null });
  pending?.resolve(isConfirmed);
}

/** Shows a confirmation dialog and resolves to the user's answer. */
export function confirmAction(confirmation: Confirmation): Promise<boolean> {
  closeDialog(false);
  return new Promise((resolve) => useDialogStore.setState({ pending: { ...confirmation, resolve } }));
}
