import type { SqlDatabase } from "../sql-database";
import type { CachedClip, Change } from "./types";

export function loadCachedClips(database: SqlDatabase): Promise<CachedClip[]> {
  return database.getAll(
    `SELECT headword, accent, file_name AS fileName, byte_count AS byteCount, fetched_at AS fetchedAt
     FROM online_audio_cache ORDER BY rowid DESC`
  );
}

function omitClip(clips: CachedClip[], { headword, accent }: CachedClip): CachedClip[] {
  return clips.filter((clip) => clip.headword !== headword || clip.accent !== accent);
}

export function addCachedClip(clip: CachedClip): Change {
  return {
    apply: (data) => ({ ...data, cachedClips: [clip, ...omitClip(data.cachedClips, clip)] }),
    write: (database) =>
      database.run(
        "INSERT OR REPLACE INTO online_audio_cache (headword, accent, file_name, byte_count, fetched_at) VALUES (?, ?, ?, ?, ?)",
        [clip.headword, clip.accent, clip.fileName, clip.byteCount, clip.fetchedAt]
      ),
  };
}

export function removeCachedClip(clip: CachedClip): Change {
  return {
    apply: (data) => ({ ...data, cachedClips: omitClip(data.cachedClips, clip) }),
    write: (database) =>
      database.run("DELETE FROM online_audio_cache WHERE headword = ? AND accent = ?", [
        clip.headword,
        clip.accent,
      ]),
  };
}
