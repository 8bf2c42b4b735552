import type { Clipboard, Widget } from "../../core/clipboard/copied-word";
import type { IndexedWord, SystemSearchIndex } from "../../core/system-integration/search-index";
import type { UserDataStorage } from "../../core/user-data/open";
import type { DeviceStore } from "./device-state";

export function createFakeClipboard(device: DeviceStore): Clipboard {
  return {
    hasText: async () => device.getState().clipboardText !== "",
    async readText() {
      const { clipboardText, isPasteAllowed, clipboardReadCount } = device.getState();
      device.setState({ clipboardReadCount: clipboardReadCount + 1 });
      return isPasteAllowed ? clipboardText : "";
    },
    writeText: async (clipboardText) => device.setState({ clipboardText }),
  };
}

export function createFakeWidget(device: DeviceStore): Widget {
  return {
    isInstalled: async () => device.getState().isWidgetInstalled,
    showSnapshot: async (widgetSnapshot) => device.setState({ widgetSnapshot }),
  };
}

export function createFakeSearchIndex(device: DeviceStore): SystemSearchIndex {
  async function replaceWords(removedUrls: string[], addedWords: IndexedWord[]): Promise<void> {
    const { canWriteIndex, indexedWords } = device.getState();
    if (!canWriteIndex) {
      throw new Error("canWriteIndex is false");
    }
    device.setState({
      indexedWords: [
        ...addedWords,
        ...indexedWords.filter(({ url }) => !removedUrls.includes(url)),
      ],
    });
  }
  const listUrls = (words: IndexedWord[]): string[] => words.map(({ url }) => url);

  return {
    addWords: (words) => replaceWords(listUrls(words), words),
    removeWords: (urls) => replaceWords(urls, []),
    removeAllWords: () => replaceWords(listUrls(device.getState().indexedWords), []),
  };
}

/** Fails at COMMIT, after the statements have run, so that a real rollback is needed. */
export function injectWriteFailures(
  device: DeviceStore,
  storage: UserDataStorage
): UserDataStorage {
  return {
    ...storage,
    async open() {
      const database = await storage.open();
      return {
        ...database,
        async execute(sql) {
          if (sql === "COMMIT" && !device.getState().canWriteUserData) {
            throw new Error("database or disk is full");
          }
          await database.execute(sql);
        },
      };
    },
  };
}
