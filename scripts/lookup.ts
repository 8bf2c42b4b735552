import readline from "node:readline";
import { parseArgs } from "node:util";
import { loadEntry } from "../core/dictionary/entries";
import { describeForm } from "../core/dictionary/form-description";
import { searchWithSuggestions, suggestCorrections } from "../core/dictionary/search";
import { formatPhonetics } from "../core/dictionary/share-text";
import type { Entry, SearchOutcome, WordSummary } from "../core/dictionary/types";
import type { SqlDatabase } from "../core/sql-database";
import { openNodeDatabase } from "./node-database";
import { DATABASE_PATH } from "./paths";
import { InputError, runCommand } from "./run-command";

type Lookup = SearchOutcome & { query: string; durationMs: number; entry: Entry | null };

async function lookUp(database: SqlDatabase, query: string): Promise<Lookup> {
  const startTime = performance.now();
  const outcome = await searchWithSuggestions(database, query);
  const durationMs = performance.now() - startTime;
  const entry = outcome.results[0] ? await loadEntry(database, outcome.results[0]) : null;
  return { ...outcome, query, durationMs, entry };
}

function formatJson({ query, results, suggestions, durationMs, entry }: Lookup): string {
  return JSON.stringify({
    query,
    results: results.map(({ headword, lang, pos, gloss, matchType }) => ({
      headword,
      lang,
      pos,
      gloss,
      matchType,
    })),
    suggestions: suggestions.map(({ headword, lang }) => ({ headword, lang })),
    durationMs,
    entry: entry && {
      headword: entry.headword,
      lang: entry.lang,
      ipaUs: entry.ipaUs,
      ipaUk: entry.ipaUk,
      faPhonetic: entry.faPhonetic,
      senses: entry.senses.map(({ pos, gloss, note }) => ({ pos, gloss, note })),
      examples: entry.examples.map(({ en, fa }) => ({ en, fa })),
      irregularVerb: entry.irregularVerb,
    },
  });
}

function formatSuggestions(words: WordSummary[]): string[] {
  return words.map(({ headword }) => `  Did you mean ${headword}`);
}

function formatText({ results, suggestions, entry }: Lookup, corrections: WordSummary[]): string {
  if (!entry) {
    return ["No entry found", ...formatSuggestions(suggestions)].join("\n");
  }
  const verb = entry.irregularVerb;
  const otherMatches = results
    .slice(1)
    .map((result) =>
      result.matchType === "inflected"
        ? describeForm([result.formKind], result.headword)
        : result.headword
    );
  return [
    `${entry.headword}  ${formatPhonetics(entry)}`,
    ...entry.senses.map(
      ({ pos, gloss, note }, index) =>
        `  ${index + 1}. ${pos}  ${gloss}${note ? `  [${note}]` : ""}`
    ),
    ...(verb
      ? [
          `  ${verb.base} / ${verb.past.join(", ")} / ${verb.pastParticiple.join(", ")}: ${verb.note}`,
        ]
      : []),
    ...entry.examples.flatMap(({ en, fa }) => [`  > ${en}`, `    ${fa}`]),
    ...(otherMatches.length > 0 ? [`Also: ${otherMatches.join(", ")}`] : []),
    ...formatSuggestions(corrections),
  ].join("\n");
}

runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { json: { type: "boolean" } },
    allowPositionals: true,
  });
  if (positionals.length === 0 && !values.json) {
    throw new InputError(
      "Usage: npm run lookup -- WORD, or npm run --silent lookup -- --json < QUERIES"
    );
  }
  const database = openNodeDatabase(DATABASE_PATH, { readonly: true });
  const queries =
    positionals.length > 0
      ? [positionals.join(" ")]
      : readline.createInterface({ input: process.stdin, crlfDelay: Infinity });
  for await (const query of queries) {
    const lookup = await lookUp(database, query);
    console.log(
      values.json
        ? formatJson(lookup)
        : formatText(lookup, await suggestCorrections(database, query, lookup.results))
    );
  }
});
