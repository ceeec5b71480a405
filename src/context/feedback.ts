import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
}

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
}

interface FeedbackState {
  toast: Toast | null;
  dialog: (Confirmation & { onAnswer(isConfirmed: boolean): void }) | null;
}

/** The toast and the confirmation dialog, drawn by `ToastHost` and `DialogHost`. */
export interface Feedback {
  store: StoreApi<FeedbackState>;
  showToast(toast: Toast): void;
  hideToast(): void;
  /** Resolves to false when the visitor cancels or dismisses the dialog. */
  requestConfirmation(confirmation: Confirmation): Promise<boolean>;
}

export function createFeedback(): Feedback {
  const store = createStore<FeedbackState>(() => ({
    toast: null,
    dialog: null,
  }));
  return {
    store,
    showToast: toast => store.setState({ toast }),
    hideToast: () => store.setState({ toast: null }),
    requestConfirmation: confirmation =>
      new Promise(resolve => {
        const onAnswer = (isConfirmed: boolean) => {
          store.setState({ dialog: null });
          resolve(isConfirmed);
        };
        store.getState().dialog?.onAnswer(false);
        store.setState({ dialog: { ...confirmation, onAnswer } });
      }),
  };
}
