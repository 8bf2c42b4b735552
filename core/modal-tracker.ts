import { createStore, type StoreApi } from "zustand/vanilla";

export type Confirmation = { title: string; message: string; confirmLabel: string };

export type ModalState = {
  dialog: (Confirmation & { close(isConfirmed: boolean): void }) | null;
  systemModalCount: number;
};

/** The one place that knows whether a dialog or the share sheet covers the app. */
export type ModalTracker = StoreApi<ModalState> & {
  confirm(confirmation: Confirmation): Promise<boolean>;
  /** Counts a system modal as open until the promise of `present` settles. */
  trackSystemModal(present: () => Promise<void>): Promise<void>;
  isAnyOpen(): boolean;
};

export function createModalTracker(): ModalTracker {
  const store = createStore<ModalState>(() => ({ dialog: null, systemModalCount: 0 }));

  function changeSystemModalCount(difference: number): void {
    store.setState(({ systemModalCount }) => ({ systemModalCount: systemModalCount + difference }));
  }

  return {
    ...store,
    confirm: (confirmation) =>
      new Promise((resolve) => {
        function close(isConfirmed: boolean): void {
          store.setState({ dialog: null });
          resolve(isConfirmed);
        }
        store.setState({ dialog: { ...confirmation, close } });
      }),
    async trackSystemModal(present) {
      changeSystemModalCount(1);
      try {
        await present();
      } finally {
        changeSystemModalCount(-1);
      }
    },
    isAnyOpen: () => store.getState().dialog !== null || store.getState().systemModalCount > 0,
  };
}
