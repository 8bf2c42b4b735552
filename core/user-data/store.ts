import { createStore, type StoreApi } from "zustand/vanilla";
import { runInTransaction, type SqlDatabase } from "../sql-database";
import type { Change, UserData } from "./types";

export type UserStore = Pick<StoreApi<UserData>, "getState" | "getInitialState" | "subscribe"> & {
  /**
   * Shows `changes` at once and writes them in one transaction, after all earlier writes. When the
   * write fails they disappear from the state again, and the promise rejects.
   */
  commit(...changes: Change[]): Promise<void>;
};

function applyChanges(data: UserData, changes: Change[]): UserData {
  return changes.reduce((result, change) => change.apply(result), data);
}

export function createUserStore(
  writeChanges: (changes: Change[]) => Promise<void>,
  initialData: UserData
): UserStore {
  const { getState, getInitialState, setState, subscribe } = createStore<UserData>(
    () => initialData
  );
  let storedData = initialData;
  const pendingBatches: Change[][] = [];
  let lastWrite: Promise<unknown> = Promise.resolve();

  async function writeOldestBatch(): Promise<void> {
    const [changes] = pendingBatches;
    try {
      await writeChanges(changes);
      storedData = applyChanges(storedData, changes);
      pendingBatches.shift();
    } catch (error) {
      pendingBatches.shift();
      setState(applyChanges(storedData, pendingBatches.flat()));
      throw error;
    }
  }

  function commit(...changes: Change[]): Promise<void> {
    pendingBatches.push(changes);
    const write = lastWrite.then(writeOldestBatch);
    lastWrite = write.catch(() => undefined);
    setState(applyChanges(getState(), changes));
    return write;
  }

  return { getState, getInitialState, subscribe, commit };
}

export function writeChangesTo(database: SqlDatabase, changes: Change[]): Promise<void> {
  return runInTransaction(database, async () => {
    for (const change of changes) {
      await change.write(database);
    }
  });
}
