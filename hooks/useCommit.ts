import { STRINGS } from "../constants/strings";
import { useShowToast } from "../contexts/ToastContext";
import { useUserStore } from "../contexts/UserDataContext";
import type { Change } from "../core/user-data/types";

/** Returns a function that saves changes, and shows a toast when they had to be rolled back. */
export function useCommit(): (...changes: Change[]) => void {
  const store = useUserStore();
  const showToast = useShowToast();
  return (...changes) => {
    store.commit(...changes).catch(() => showToast({ message: STRINGS.saveFailed }));
  };
}
