import type { WidgetSnapshot } from "../clipboard/snapshot";
import type { SqlDatabase } from "../sql-database";
import type { Change } from "./types";

export async function loadWidgetSnapshot(database: SqlDatabase): Promise<WidgetSnapshot | null> {
  const [row] = await database.getAll<{ json: string }>("SELECT json FROM widget_snapshot");
  return row ? JSON.parse(row.json) : null;
}

/** A null `snapshot` makes the widget show its prompt. */
export function setWidgetSnapshot(snapshot: WidgetSnapshot | null): Change {
  return {
    apply: (data) => ({ ...data, widgetSnapshot: snapshot }),
    write: (database) =>
      database.run("INSERT OR REPLACE INTO widget_snapshot (id, json) VALUES (1, ?)", [
        JSON.stringify(snapshot),
      ]),
  };
}
