import { Directory, File, Paths } from "expo-file-system";
import type { UserDataStorage } from "../../core/user-data/open";
import { openSqliteDatabase } from "./sqlite";

const FILE_NAME = "user-data.db";

export function createUserDataStorage(): UserDataStorage {
  // plugins/with-android-settings.js includes this directory, and no other, in backups.
  const directory = new Directory(Paths.document, "user-data");
  return {
    async open() {
      directory.create({ idempotent: true });
      return openSqliteDatabase(FILE_NAME, directory.uri);
    },
    async moveAside() {
      const prefix = `unreadable-${Date.now()}-`;
      // A journal left in place would be replayed into the new database.
      for (const file of [FILE_NAME, `${FILE_NAME}-journal`].map(
        (name) => new File(directory, name)
      )) {
        if (file.exists) {
          file.rename(prefix + file.name);
        }
      }
    },
  };
}
