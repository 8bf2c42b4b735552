import http from "node:http";
import { createMemoryClipFiles } from "../../../dev/fakes/audio";
import { createToneFile } from "../../../dev/fakes/tone";
import { openBuiltDictionary } from "../../../dev/testing/node-storage";
import { loadEntry } from "../../dictionary/entries";
import { runWithTimeout } from "../../timeout";
import { createHttpAudioSource } from "../http-audio-source";
import { createHttpExampleSource } from "../http-example-source";
import { fetchMoreExamples } from "../more-examples";

const TONE = createToneFile({ durationMs: 100, amplitude: 0.3, silenceMs: 0 });
const PAIR = { sourceId: 7, en: "The river froze.", fa: "رود یخ زد." };
const { signal } = new AbortController();
const dictionary = openBuiltDictionary();
const requestedUrls = [];
let respond;

const server = http.createServer((request, response) => {
  requestedUrls.push(request.url);
  respond(response);
});

beforeAll(() => new Promise((resolve) => server.listen(0, "127.0.0.1", resolve)));

afterAll(() => {
  server.closeAllConnections();
  server.close();
});

function createTemplate(path) {
  return `http://127.0.0.1:${server.address().port}${path}`;
}

function fetchAudio(clipFiles, headword = "water", fetchSignal = signal) {
  return createHttpAudioSource(createTemplate("/{accent}/{headword}"), fetch, clipFiles).fetch(
    headword,
    "uk",
    fetchSignal
  );
}

async function fetchExamples(fetchSignal = signal) {
  const { id } = await loadEntry(dictionary, { lang: "en", headword: "river" });
  return createHttpExampleSource(
    createTemplate("/?word={headword}&lang={lang}"),
    fetch,
    dictionary
  ).fetch(id, fetchSignal);
}

test("an audio reply is stored whole", async () => {
  respond = (response) => response.end(TONE);
  const clipFiles = createMemoryClipFiles();
  const { fileName } = await fetchAudio(clipFiles);
  expect(Buffer.compare(clipFiles.files.get(fileName), TONE)).toBe(0);
});

test("the headword is encoded in the URL and is not part of the file name", async () => {
  respond = (response) => response.end(TONE);
  const { fileName } = await fetchAudio(createMemoryClipFiles(), "and/or {accent}?");
  expect(requestedUrls.at(-1)).toBe("/uk/and%2For%20%7Baccent%7D%3F");
  expect(fileName).toMatch(/^\d+-\w+\.wav$/);
});

test("an example request carries the headword and language only", async () => {
  respond = (response) => response.end(JSON.stringify([PAIR]));
  expect(await fetchExamples()).toEqual([PAIR]);
  expect(requestedUrls.at(-1)).toBe("/?word=river&lang=en");
});

describe.each([
  ["status 404", (response) => response.writeHead(404).end(), /404/],
  ["status 429", (response) => response.writeHead(429).end(), /429/],
  ["status 500", (response) => response.writeHead(500).end(), /500/],
  ["a stall", (response) => response.write("RIFF"), /exceeded 1000 ms/],
  [
    "a cut connection",
    (response) => response.write(TONE.slice(0, 100), () => response.destroy()),
    /terminated|fetch failed/,
  ],
  [
    "an HTML page with status 200",
    (response) => response.end("<html>Sign in</html>"),
    /not MP3|JSON/,
  ],
  ["JSON of another shape", (response) => response.end('[{"en":1},null]'), /not MP3|not an array/],
  [
    "a reply over 1 MB",
    (response) => response.end(Buffer.concat([TONE, Buffer.alloc(1_000_000)])),
    /exceeds/,
  ],
])("%s", (_name, handleRequest, expectedMessage) => {
  beforeEach(() => {
    respond = handleRequest;
  });

  test("is refused as audio, and nothing is stored", async () => {
    const clipFiles = createMemoryClipFiles();
    await expect(
      runWithTimeout(1000, signal, (taskSignal) => fetchAudio(clipFiles, "water", taskSignal))
    ).rejects.toThrow(expectedMessage);
    expect(clipFiles.files.size).toBe(0);
  });

  test("is refused as examples", async () => {
    await expect(runWithTimeout(1000, signal, fetchExamples)).rejects.toThrow(expectedMessage);
  });
});

test("pairs that are already shown or repeated are dropped", async () => {
  const newPair = { en: "We crossed the river.", fa: "از رود گذشتیم." };
  const source = { fetch: async () => [{ ...PAIR, en: "the river froze" }, newPair, newPair] };
  expect(await fetchMoreExamples(source, { id: 1, examples: [PAIR] }, signal)).toEqual([newPair]);
});
