import { createDeviceStore } from "../../../dev/fakes/device-state";
import { createFakeSearchIndex } from "../../../dev/fakes/system";
import { createWord } from "../../../dev/testing/words";
import { createIndexUpdater } from "../search-index";

const [APPLE, BOOK, RIVER] = ["apple", "book", "river"].map((headword) => createWord(headword));

function createIndex() {
  const device = createDeviceStore({});
  const index = createFakeSearchIndex(device);
  const listTitles = () =>
    device
      .getState()
      .indexedWords.map(({ title }) => title)
      .sort();
  return { device, index, listTitles, updateIndex: createIndexUpdater(index) };
}

test("the index follows additions and removals", async () => {
  const { updateIndex, listTitles } = createIndex();
  await updateIndex([APPLE, BOOK]);
  await updateIndex([RIVER, APPLE]);
  expect(listTitles()).toEqual(["apple", "river"]);
});

test("only the difference is sent", async () => {
  const { updateIndex, index } = createIndex();
  await updateIndex([APPLE]);
  const addWords = jest.spyOn(index, "addWords");
  await updateIndex([BOOK, APPLE]);
  expect(addWords.mock.calls).toEqual([[[expect.objectContaining({ title: "book" })]]]);
});

describe("after a failed removal", () => {
  async function failRemoval() {
    const fixture = createIndex();
    await fixture.updateIndex([APPLE]);
    fixture.device.setState({ canWriteIndex: false });
    await fixture.updateIndex([]).catch(() => undefined);
    fixture.device.setState({ canWriteIndex: true });
    return fixture;
  }

  test("the next change removes the word", async () => {
    const { updateIndex, listTitles } = await failRemoval();
    await updateIndex([BOOK]);
    expect(listTitles()).toEqual(["book"]);
  });

  test("the next start removes the word", async () => {
    const { index, listTitles } = await failRemoval();
    await createIndexUpdater(index)([]);
    expect(listTitles()).toEqual([]);
  });
});
