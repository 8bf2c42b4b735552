import type { SqlDatabase } from "../sql-database";
import type { Change, Settings } from "./types";

export const DEFAULT_SETTINGS: Settings = {
  accent: "us",
  autoplay: false,
  shakeEnabled: true,
  fontSize: "M",
  onlineAudio: true,
  historyLimit: 500,
};

export async function loadSettings(database: SqlDatabase): Promise<Settings> {
  const rows = await database.getAll<{ name: string; json: string }>(
    "SELECT name, json FROM setting"
  );
  return {
    ...DEFAULT_SETTINGS,
    ...Object.fromEntries(rows.map(({ name, json }) => [name, JSON.parse(json)])),
  };
}

export function changeSetting<Name extends keyof Settings>(
  name: Name,
  value: Settings[Name]
): Change {
  return {
    apply: (data) => ({ ...data, settings: { ...data.settings, [name]: value } }),
    write: (database) =>
      database.run("INSERT OR REPLACE INTO setting (name, json) VALUES (?, ?)", [
        name,
        JSON.stringify(value),
      ]),
  };
}
