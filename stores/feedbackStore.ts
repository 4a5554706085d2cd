import { createStore, type StoreApi } from 'zustand/vanilla';

export interface DialogOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Without it the dialog is an alert with one button. */
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface PendingDialog extends DialogOptions {
  resolve: (isConfirmed: boolean) => void;
}

export interface FeedbackState {
  /** The first is on screen. Queueing prevents a modal from opening inside another. */
  dialogQueue: PendingDialog[];
  /** An object, so that showing the same text twice restarts its timeout. */
  toast: { text: string } | null;
  /** The number of open dialogs, sheets and running exports. */
  blockingActivityCount: number;
  openDialog(options: DialogOptions): Promise<boolean>;
  closeDialog(isConfirmed: boolean): void;
  showToast(text: string): void;
  hideToast(): void;
  /** Returns the function that ends the activity. */
  beginBlockingActivity(): () => void;
}

export type FeedbackStore = StoreApi<FeedbackState>;

export function createFeedbackStore(): FeedbackStore {
  return createStore<FeedbackState>((set, get) => ({
    dialogQueue: [],
    toast: null,
    blockingActivityCount: 0,

    openDialog: (options) =>
      new Promise((resolve) => {
        set({ dialogQueue: [...get().dialogQueue, { ...options, resolve }] });
      }),

    closeDialog: (isConfirmed) => {
      const [dialog, ...dialogQueue] = get().dialogQueue;
      set({ dialogQueue });
      dialog?.resolve(isConfirmed);
    },

    showToast: (text) => set({ toast: { text } }),

    hideToast: () => set({ toast: null }),

    beginBlockingActivity: () => {
      set({ blockingActivityCount: get().blockingActivityCount + 1 });
      return () => set({ blockingActivityCount: get().blockingActivityCount - 1 });
    },
  }));
}
