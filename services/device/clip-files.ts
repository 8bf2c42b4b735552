import { Directory, File, Paths } from "expo-file-system";
import type { ClipFiles } from "../../core/online/sources";

/** The cache directory is left out of backups, and the system may empty it when space is short. */
export function createClipFiles(): ClipFiles {
  const directory = new Directory(Paths.cache, "online-audio");
  return {
    async write(fileName, bytes) {
      directory.create({ idempotent: true });
      const temporaryFile = new File(directory, "download.tmp");
      temporaryFile.create({ overwrite: true });
      temporaryFile.write(bytes);
      temporaryFile.rename(fileName);
    },
    async delete(fileName) {
      const file = new File(directory, fileName);
      if (file.exists) {
        file.delete();
      }
    },
    getUri(fileName) {
      const file = new File(directory, fileName);
      return file.exists ? file.uri : null;
    },
  };
}
