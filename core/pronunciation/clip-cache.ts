import type { Accent } from "../dictionary/types";
import type { ClipFiles } from "../online/sources";
import { addCachedClip, removeCachedClip } from "../user-data/cached-clips";
import type { UserStore } from "../user-data/store";
import type { CachedClip } from "../user-data/types";

export const MAXIMUM_CACHE_BYTE_COUNT = 50_000_000;

export type ClipCache = {
  find(headword: string, accent: Accent): CachedClip | undefined;
  /** Evicts the oldest clips beyond `MAXIMUM_CACHE_BYTE_COUNT`. */
  add(clip: CachedClip): Promise<void>;
  remove(clip: CachedClip): Promise<void>;
};

function listEvictedClips(newestFirstClips: CachedClip[]): CachedClip[] {
  let totalByteCount = 0;
  return newestFirstClips.filter(({ byteCount }) => {
    totalByteCount += byteCount;
    return totalByteCount > MAXIMUM_CACHE_BYTE_COUNT;
  });
}

export function createClipCache(userStore: UserStore, clipFiles: ClipFiles): ClipCache {
  async function remove(clip: CachedClip): Promise<void> {
    await clipFiles.delete(clip.fileName);
    await userStore.commit(removeCachedClip(clip));
  }

  return {
    find: (headword, accent) =>
      userStore
        .getState()
        .cachedClips.find((clip) => clip.headword === headword && clip.accent === accent),
    async add(clip) {
      try {
        await userStore.commit(addCachedClip(clip));
      } catch (error) {
        // A file outside the index would never be evicted.
        await clipFiles.delete(clip.fileName);
        throw error;
      }
      await Promise.all(listEvictedClips(userStore.getState().cachedClips).map(remove));
    },
    remove,
  };
}
