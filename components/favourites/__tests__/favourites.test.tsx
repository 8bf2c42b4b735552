import { fireEvent, screen } from "expo-router/testing-library";
import { addFavourite } from "../../../core/user-data/favourites";
import {
  advanceTime,
  getRow,
  listRowHeadwords,
  openWord,
  runAction,
  press,
  renderApp,
  selectTab,
  setConditions,
  typeText,
} from "../../../dev/testing/render-app";
import { createSeededStorage, createWord } from "../../../dev/testing/words";
import { UNDO_DURATION_MS } from "../../../hooks/useRemoveFavourite";

const WORDS = [createWord("apple", "سیب"), createWord("book", "کتاب"), createWord("river", "رود")];

async function openFavourites(words = WORDS) {
  const changes = words.map((word, index) => addFavourite({ ...word, addedAt: index }));
  await renderApp({ userDataStorage: await createSeededStorage(changes) });
  await selectTab("Favourites");
}

function removeRow(headword) {
  return runAction(() => fireEvent(getRow(headword), "accessibilityAction"));
}

test("acceptance check 5: a starred word is listed, and undo restores it after removal", async () => {
  await renderApp();
  await openWord("light");
  await press("Add to favourites");
  await press("Back");
  await selectTab("Favourites");
  expect(listRowHeadwords()).toEqual(["light"]);

  await runAction(() => fireEvent(getRow("light"), "swipeableOpen"));
  expect(screen.getByText("Tap the star on any word to keep it here.")).toBeOnTheScreen();

  await press("Undo");
  expect(listRowHeadwords()).toEqual(["light"]);
});

test("undo after several quick removals restores each to its position", async () => {
  await openFavourites();
  await removeRow("book");
  await removeRow("apple");
  await press("Undo");
  expect(listRowHeadwords()).toEqual(["river", "book", "apple"]);
});

test("undo does not restore a removal older than five seconds", async () => {
  await openFavourites();
  await removeRow("book");
  await advanceTime(UNDO_DURATION_MS);
  expect(screen.queryByText("Undo")).toBeNull();

  await removeRow("apple");
  await press("Undo");

  expect(listRowHeadwords()).toEqual(["river", "apple"]);
});

test("the filter matches a meaning typed with the Arabic kaf", async () => {
  await openFavourites();
  await typeText("\u0643تاب", screen.getByLabelText("Filter favourites"));
  expect(listRowHeadwords()).toEqual(["book"]);
});

test("a filter without matches has its own state", async () => {
  await openFavourites();
  await typeText("zzqx", screen.getByLabelText("Filter favourites"));
  expect(screen.getByText("No favourites match")).toBeOnTheScreen();
});

test("the star gives a haptic tap", async () => {
  const device = await renderApp();
  await openWord("light");
  await press("Add to favourites");
  expect(device.getState().hapticCount).toBe(1);
});

test("a failed write clears the star and shows a toast", async () => {
  const device = await renderApp();
  await openWord("light");
  await setConditions(device, { canWriteUserData: false });
  await press("Add to favourites");
  expect(screen.getByRole("button", { name: "Add to favourites" })).toBeOnTheScreen();
  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
});
