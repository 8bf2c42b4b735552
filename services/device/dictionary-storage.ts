import { Asset } from "expo-asset";
import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";
import dictionaryAssetId from "../../assets/databases/dictionary.db";
import manifest from "../../assets/databases/manifest.json";
import { getCopyName } from "../../core/dictionary/manifest";
import { StorageFullError, type DictionaryStorage } from "../../core/dictionary/installation";
import SystemModule from "../../modules/daricheh-system";
import { openSqliteDatabase } from "./sqlite";

export function createDictionaryStorage(): DictionaryStorage {
  const directory = new Directory(Paths.document, "dictionary");

  async function copyAsset(): Promise<void> {
    directory.create({ idempotent: true });
    // A new Asset is used each time, because a downloaded one remembers a file that was moved.
    const { name, type, hash, uri } = Asset.fromModule(dictionaryAssetId);
    const { localUri } = await new Asset({ name, type, hash, uri }).downloadAsync();
    const source = new File(localUri!);
    const destination = new File(directory, getCopyName(manifest));
    if (Platform.OS === "android") {
      // Android has extracted the asset to the cache directory. Moving it avoids a second copy.
      await source.move(destination);
    } else {
      await source.copy(destination);
      await SystemModule.excludeFromBackup(directory.uri);
    }
  }

  return {
    manifest,
    listFiles: async () => (directory.exists ? directory.list().map(({ name }) => name) : []),
    async copyBundledFile() {
      try {
        await copyAsset();
      } catch (error) {
        const isFull = Paths.availableDiskSpace < manifest.byteCount;
        throw isFull
          ? new StorageFullError(`The copy needs ${manifest.byteCount} bytes`, { cause: error })
          : error;
      }
    },
    deleteFile: async (fileName) => new File(directory, fileName).delete(),
    open: () => openSqliteDatabase(getCopyName(manifest), directory.uri),
  };
}
