import { loadWordReference } from "../dictionary/entries";
import type { SqlDatabase } from "../sql-database";
import { downloadBytes, fillUrlTemplate, type HttpFetch } from "./http";
import type { ExampleSource, OnlineExample } from "./sources";

function isOnlineExample(value: Partial<OnlineExample> | null): value is OnlineExample {
  return (
    typeof value?.sourceId === "number" &&
    typeof value.en === "string" &&
    typeof value.fa === "string"
  );
}

/** `urlTemplate` has the placeholders `{headword}` and `{lang}`. Entry ids never leave the device. */
export function createHttpExampleSource(
  urlTemplate: string,
  fetch: HttpFetch,
  dictionary: SqlDatabase
): ExampleSource {
  return {
    async fetch(entryId, signal) {
      const url = fillUrlTemplate(urlTemplate, await loadWordReference(dictionary, entryId));
      const examples: unknown = JSON.parse(
        new TextDecoder().decode(await downloadBytes(fetch, url, signal))
      );
      if (!Array.isArray(examples) || !examples.every(isOnlineExample)) {
        throw new Error("The response is not an array of { sourceId, en, fa }");
      }
      return examples;
    },
  };
}
