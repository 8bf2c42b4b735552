import fs from "node:fs";
import zlib from "node:zlib";
import { groupBy, uniqueBy } from "../../core/collections";
import type { PersianTerm } from "./columns";
import type { Lexicon } from "./read-lexicon";
import { getReadingKey } from "./transliteration";
import type { Located } from "./tsv";

function listPersianTerms(lexicon: Lexicon): Located<PersianTerm>[] {
  return [
    ...lexicon.persianSenses.map(({ headword, transliteration, location }) => ({
      spelling: headword,
      transliteration,
      location,
    })),
    ...lexicon.englishSenses.flatMap(({ equivalents, location }) =>
      equivalents.map((term) => ({ ...term, location }))
    ),
  ];
}

/** Lists the first use of each Persian token that the spell checker does not know. */
export async function listUnknownTokens(lexicon: Lexicon): Promise<string[]> {
  // The package can be loaded only as an ES module.
  const { decodeTrie } = await import("cspell-trie-lib");
  const triePath = require.resolve("@cspell/dict-fa-ir").replace(/[^/\\]+$/, "fa-IR.trie.gz");
  const trie = decodeTrie(zlib.gunzipSync(fs.readFileSync(triePath)));
  const tokens = listPersianTerms(lexicon).flatMap(({ spelling, location }) =>
    spelling.split(/[ \u200C]|\u0654/).map((token) => ({ token, spelling, location }))
  );
  return uniqueBy(tokens, ({ token }) => token)
    .filter(({ token }) => token !== "" && !trie.has(token) && !trie.has(token.replace(/ی$/, "")))
    .map(
      ({ token, spelling, location }) => `${location}: unknown token "${token}" in "${spelling}"`
    );
}

/** Lists the Persian spellings with more than one reading: homographs, or errors. */
export function listConflictingReadings(lexicon: Lexicon): string[] {
  return [...groupBy(listPersianTerms(lexicon), ({ spelling }) => spelling)].flatMap(
    ([spelling, terms]) => {
      const readings = uniqueBy(terms, ({ transliteration }) => getReadingKey(transliteration));
      const description = readings.map(
        ({ transliteration, location }) => `${transliteration} (${location})`
      );
      return readings.length > 1 ? [`"${spelling}" is read as ${description.join(", ")}`] : [];
    }
  );
}
