import { create } from "zustand";

export const useDialogStore = create(() => ({ dialog: null }));

export function cancelDialog() {
  useDialogStore.getState().dialog?.close(false);
}

/**
 * Shows the app's dialog and resolves to true if the user confirms. With `cancelLabel: null` the
 * dialog has one button.
 *
 * @param {{ title: string, message?: string, confirmLabel: string, cancelLabel?: string | null,
 *   isDestructive?: boolean }} options
 */
export function showConfirmDialog(options) {
  cancelDialog();
  return new Promise((resolve) => {
    function close(isConfirmed) {
      useDialogStore.setState({ dialog: null });
      resolve(isConfirmed);
    }
    useDialogStore.setState({ dialog: { ...options, close } });
  });
}

/** Resolves to true if the user agrees to lose unsaved input. `texts` replaces the title or message. */
export function confirmDiscard(t, texts) {
  return showConfirmDialog({
    title: t("common.discardTitle"),
    message: t("common.discardMessage"),
    confirmLabel: t("common.discard"),
    cancelLabel: t("common.keepEditing"),
    isDestructive: true,
    ...texts,
  });
}
