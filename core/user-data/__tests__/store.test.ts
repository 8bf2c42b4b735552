import fc from "fast-check";
import { createDeviceStore } from "../../../dev/fakes/device-state";
import { injectWriteFailures } from "../../../dev/fakes/system";
import { createFileUserDataStorage } from "../../../dev/testing/node-storage";
import { createWord, listHeadwords } from "../../../dev/testing/words";
import { openNodeDatabase } from "../../../scripts/node-database";
import { addFavourite, refreshFavourite, removeFavourite, toggleFavourite } from "../favourites";
import { clearHistory, recordView, removeFromHistory, trimHistory } from "../history";
import { loadUserData, openUserData } from "../open";
import { changeSetting } from "../settings";

const BOOK = createWord("book");
const RUN = createWord("run");
const FAILING_CHANGE = {
  apply: (data) => data,
  write: (database) => database.run("INSERT INTO missing_table VALUES (1)"),
};

async function openMemoryStore() {
  const database = openNodeDatabase(":memory:");
  const { store } = await openUserData({ open: async () => database });
  return { store, loadStoredData: () => loadUserData(database) };
}

test("a change shows before it is written", async () => {
  const { store } = await openMemoryStore();
  void store.commit(recordView(BOOK, 1));
  expect(listHeadwords(store.getState().history)).toEqual(["book"]);
});

test("history drops its oldest words past the limit", async () => {
  const { store, loadStoredData } = await openMemoryStore();
  await store.commit(
    recordView(BOOK, 1),
    recordView(RUN, 2),
    recordView(createWord("see"), 3),
    trimHistory(2)
  );
  expect(listHeadwords((await loadStoredData()).history)).toEqual(["see", "run"]);
});

test("the latest view is first even when the clock was set back", async () => {
  const { store, loadStoredData } = await openMemoryStore();
  await store.commit(recordView(BOOK, 2000), recordView(RUN, 1000));
  expect(listHeadwords((await loadStoredData()).history)).toEqual(["run", "book"]);
});

test("five rapid taps on the star leave one favourite", async () => {
  const { store, loadStoredData } = await openMemoryStore();
  await Promise.all(
    [1, 2, 3, 4, 5].map((time) =>
      store.commit(toggleFavourite(store.getState().favourites, BOOK, time))
    )
  );
  expect(listHeadwords((await loadStoredData()).favourites)).toEqual(["book"]);
});

test("a corrected meaning replaces the one stored with a favourite", async () => {
  const { store } = await openMemoryStore();
  await store.commit(addFavourite({ ...BOOK, addedAt: 5 }));
  await store.commit(...refreshFavourite(store.getState().favourites, createWord("book", "کتاب")));
  expect(store.getState().favourites).toEqual([{ ...BOOK, gloss: "کتاب", addedAt: 5 }]);
});

test("a failed write is rolled back, and a later one is kept", async () => {
  const { store, loadStoredData } = await openMemoryStore();
  await Promise.allSettled([
    store.commit(recordView(BOOK, 1), FAILING_CHANGE),
    store.commit(recordView(RUN, 2)),
  ]);
  expect(listHeadwords(store.getState().history)).toEqual(["run"]);
  expect(await loadStoredData()).toEqual(store.getState());
});

test("a write that fails at COMMIT is not in the file after a restart", async () => {
  const storage = createFileUserDataStorage();
  const device = createDeviceStore({});
  const { store } = await openUserData(injectWriteFailures(device, storage));
  device.setState({ canWriteUserData: false });
  await expect(store.commit(recordView(BOOK, 1))).rejects.toThrow("full");
  expect((await openUserData(storage)).store.getState().history).toEqual([]);
});

test("memory and disk agree after any sequence of changes and failures", async () => {
  const word = fc.constantFrom(BOOK, RUN, createWord("'; DROP TABLE history; --"), {
    ...BOOK,
    lang: "fa",
  });
  const change = fc.oneof(
    fc.tuple(word, fc.nat(5)).map(([value, time]) => recordView(value, time)),
    fc.tuple(word, fc.nat(2)).map(([value, addedAt]) => addFavourite({ ...value, addedAt })),
    word.map(removeFromHistory),
    word.map(removeFavourite),
    fc.nat(3).map(trimHistory),
    fc.boolean().map((isOn) => changeSetting("autoplay", isOn)),
    fc.constantFrom(clearHistory(), FAILING_CHANGE)
  );
  const property = fc.asyncProperty(
    fc.array(fc.array(change, { maxLength: 3 })),
    async (batches) => {
      const { store, loadStoredData } = await openMemoryStore();
      await Promise.allSettled(batches.map((changes) => store.commit(...changes)));
      expect(await loadStoredData()).toEqual(store.getState());
    }
  );
  await fc.assert(property, { seed: 1, numRuns: 200 });
});
