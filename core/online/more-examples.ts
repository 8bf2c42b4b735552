import { normalizeKey } from "../dictionary/normalization";
import type { Entry, SentencePair } from "../dictionary/types";
import { runWithTimeout } from "../timeout";
import { ONLINE_TIMEOUT_MS, type ExampleSource } from "./sources";

const MAXIMUM_ONLINE_EXAMPLE_COUNT = 20;
const MAXIMUM_SENTENCE_LENGTH = 500;

function isSentence(text: string): boolean {
  return text.trim() !== "" && text.length <= MAXIMUM_SENTENCE_LENGTH;
}

/** Returns the pairs from `source` that `entry` does not already show. */
export async function fetchMoreExamples(
  source: ExampleSource,
  entry: Entry,
  signal: AbortSignal
): Promise<SentencePair[]> {
  const examples = await runWithTimeout(ONLINE_TIMEOUT_MS, signal, (fetchSignal) =>
    source.fetch(entry.id, fetchSignal)
  );
  const shownKeys = new Set(entry.examples.map(({ en }) => normalizeKey(en)));
  const newPairs: SentencePair[] = [];
  for (const { en, fa } of examples.filter(
    (example) => isSentence(example.en) && isSentence(example.fa)
  )) {
    const key = normalizeKey(en);
    if (!shownKeys.has(key) && newPairs.length < MAXIMUM_ONLINE_EXAMPLE_COUNT) {
      shownKeys.add(key);
      newPairs.push({ en, fa });
    }
  }
  return newPairs;
}
