import { STRINGS } from "../constants/strings";
import { useModals } from "../contexts/ModalContext";
import { useUserStore } from "../contexts/UserDataContext";
import { clearHistory, trimHistory } from "../core/user-data/history";
import { changeSetting } from "../core/user-data/settings";
import type { Settings } from "../core/user-data/types";
import { useCommit } from "./useCommit";

type HistoryActions = {
  confirmClear(): Promise<void>;
  /** Asks first when the new limit would drop words. */
  changeLimit(limit: Settings["historyLimit"]): Promise<void>;
};

export function useHistoryActions(): HistoryActions {
  const store = useUserStore();
  const modals = useModals();
  const commit = useCommit();

  return {
    async confirmClear() {
      const { clearTitle, clearMessage, clear } = STRINGS.history;
      if (await modals.confirm({ title: clearTitle, message: clearMessage, confirmLabel: clear })) {
        commit(clearHistory());
      }
    },
    async changeLimit(limit) {
      const droppedCount = store.getState().history.length - limit;
      const isAccepted =
        droppedCount <= 0 ||
        (await modals.confirm({
          title: STRINGS.settings.lowerLimitTitle(limit),
          message: STRINGS.settings.lowerLimitMessage(droppedCount),
          confirmLabel: STRINGS.settings.lowerLimit,
        }));
      if (isAccepted) {
        commit(changeSetting("historyLimit", limit), trimHistory(limit));
      }
    },
  };
}
