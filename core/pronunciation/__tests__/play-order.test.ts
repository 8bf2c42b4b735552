import {
  createMemoryClipFiles,
  createObservedSpeaker,
  SILENT_SPEAKER,
} from "../../../dev/fakes/audio";
import { createDeviceStore } from "../../../dev/fakes/device-state";
import { createFakeAudioSource } from "../../../dev/fakes/providers";
import { createFileUserDataStorage } from "../../../dev/testing/node-storage";
import { listHeadwords } from "../../../dev/testing/words";
import { openUserData } from "../../user-data/open";
import { createClipCache, MAXIMUM_CACHE_BYTE_COUNT } from "../clip-cache";
import { START_TIMEOUT_MS } from "../play-order";
import { createPronunciationPlayer } from "../player";
import { selectVoice } from "../voices";

const WATER = { headword: "water", clips: { us: "us_water.m4a" } };

jest.useFakeTimers();

async function createPlayer(conditions = {}, output = {}) {
  const device = createDeviceStore(conditions);
  const clipFiles = createMemoryClipFiles();
  const { store } = await openUserData(createFileUserDataStorage());
  const clipCache = createClipCache(store, clipFiles);
  const audioSource = createFakeAudioSource(device, clipFiles);
  const speaker = createObservedSpeaker(device, { ...SILENT_SPEAKER, ...output });
  const player = createPronunciationPlayer({
    speaker,
    clipFiles,
    clipCache,
    getAudioSource: () => audioSource,
  });

  /** Returns the sounds that have started by `durationMs`. */
  async function play(accent, durationMs = 1000) {
    void player.play(WATER, accent);
    await jest.advanceTimersByTimeAsync(durationMs);
    return device.getState().playedSounds;
  }
  return { play, player, clipFiles, clipCache, store };
}

test("a bundled clip of the accent comes first", async () => {
  expect(await (await createPlayer()).play("us")).toEqual(["bundled us_water.m4a"]);
});

test("a clip of the other accent is not used", async () => {
  expect(await (await createPlayer()).play("uk")).toEqual(["file sample-1.wav"]);
});

test("an unplayable bundled clip falls through", async () => {
  const { play } = await createPlayer(
    {},
    { playBundledClip: () => Promise.reject(new Error("cannot decode")) }
  );
  expect(await play("us")).toEqual(["file sample-1.wav"]);
});

test("a missing cached file is downloaded again", async () => {
  const { play, clipFiles } = await createPlayer();
  await play("uk");
  clipFiles.files.clear();
  expect(await play("uk")).toEqual(["file sample-1.wav", "file sample-2.wav"]);
});

test("an unplayable download is not kept, and speech plays", async () => {
  const { play, clipFiles } = await createPlayer({ canPlayClips: false });
  expect(await play("uk")).toEqual(["speech uk water"]);
  expect(clipFiles.files.size).toBe(0);
});

test.each([
  [5999, []],
  [6001, ["speech uk water"]],
])("after %i ms of a stalled download the sounds are %j", async (durationMs, expectedSounds) => {
  expect(await (await createPlayer({ audioProvider: "stall" })).play("uk", durationMs)).toEqual(
    expectedSounds
  );
});

test("speech that never starts is reported as unavailable", async () => {
  const { play, player } = await createPlayer(
    { audioProvider: "error" },
    { speak: () => new Promise(() => undefined) }
  );
  await play("uk", START_TIMEOUT_MS + 1000);
  expect(player.getState()).toEqual({ status: "unavailable", accent: "uk" });
});

test("stopping a cached clip keeps it in the cache", async () => {
  const { play, player, clipFiles } = await createPlayer();
  await play("uk", 200);
  player.stop();
  await jest.advanceTimersByTimeAsync(1000);
  expect(clipFiles.files.size).toBe(1);
});

test("the cache evicts its oldest clip past the cap", async () => {
  const { clipCache, clipFiles, store } = await createPlayer();
  for (const headword of ["first", "second", "third"]) {
    await clipFiles.write(headword, new Uint8Array(1));
    await clipCache.add({
      headword,
      accent: "us",
      fileName: headword,
      byteCount: MAXIMUM_CACHE_BYTE_COUNT / 2,
      fetchedAt: 0,
    });
  }
  expect(listHeadwords(store.getState().cachedClips)).toEqual(["third", "second"]);
  expect([...clipFiles.files.keys()]).toEqual(["second", "third"]);
});

test("the voice has the accent, works offline and is not a novelty", () => {
  const voices = [
    { identifier: "en-gb-x-gba-local", language: "en-GB", isEnhanced: true },
    { identifier: "com.apple.speech.synthesis.voice.Bells", language: "en-US", isEnhanced: false },
    { identifier: "en-us-x-sfg-network", language: "en-US", isEnhanced: true },
    { identifier: "en-us-x-sfg-local", language: "en_US", isEnhanced: false },
  ];
  expect(selectVoice(voices, "us").identifier).toBe("en-us-x-sfg-local");
});
