import type { Widget } from "../clipboard/copied-word";
import type { Unsubscribe } from "../subscription";
import type { UserStore } from "../user-data/store";
import type { UserData } from "../user-data/types";
import { createIndexUpdater, type SystemSearchIndex } from "./search-index";
import { listShortcuts, type ShortcutMenu } from "./shortcuts";

type SystemSurfaces = {
  searchIndex: SystemSearchIndex;
  shortcutMenu: ShortcutMenu;
  widget: Widget;
};

/** Calls `publish` now and after each change, one call at a time. A failure is left to the next. */
function mirrorField<Field extends keyof UserData>(
  store: UserStore,
  field: Field,
  publish: (value: UserData[Field]) => Promise<void>
): Unsubscribe {
  let lastPublication = Promise.resolve();
  function enqueuePublication(): void {
    lastPublication = lastPublication
      .then(() => publish(store.getState()[field]))
      .catch(() => undefined);
  }
  enqueuePublication();
  return store.subscribe((data, previousData) => {
    if (data[field] !== previousData[field]) {
      enqueuePublication();
    }
  });
}

/** Keeps system search, the icon shortcuts and the widget in step with the user's data. */
export function mirrorUserData(
  store: UserStore,
  { searchIndex, shortcutMenu, widget }: SystemSurfaces
): Unsubscribe {
  const subscriptions = [
    mirrorField(store, "history", createIndexUpdater(searchIndex)),
    mirrorField(store, "history", (history) => shortcutMenu.setShortcuts(listShortcuts(history))),
    mirrorField(store, "widgetSnapshot", (snapshot) => widget.showSnapshot(snapshot)),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
