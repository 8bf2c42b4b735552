import type { Widget } from "../../core/clipboard/copied-word";
import { ExtensionStorage } from "@bacons/apple-targets";
import SystemModule from "../../modules/daricheh-system";

export function createIosWidget(): Widget {
  const storage = new ExtensionStorage(SystemModule.getAppGroup());
  return {
    isInstalled: () => SystemModule.isWidgetInstalled(),
    async showSnapshot(snapshot) {
      storage.set("snapshot", JSON.stringify(snapshot));
      ExtensionStorage.reloadWidget();
    },
  };
}
