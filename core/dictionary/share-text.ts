import type { Entry, Language } from "./types";
import { getGlossLanguage } from "./word";
import { formatSenseNumber } from "./senses";

const SHARED_SENSE_COUNT = 3;
const LEFT_TO_RIGHT_MARK = "\u200E";
const RIGHT_TO_LEFT_MARK = "\u200F";

export const DIRECTION_MARKS: Record<Language, string> = {
  en: LEFT_TO_RIGHT_MARK,
  fa: RIGHT_TO_LEFT_MARK,
};

/**
 * The first mark sets the line's direction where a chat detects it per line. Both marks keep
 * numbers and brackets at the edges in order where the chat forces the other direction.
 */
function markLine(line: string, lang: Language): string {
  return DIRECTION_MARKS[lang] + line + DIRECTION_MARKS[lang];
}

export function formatPhonetics(entry: Entry): string {
  return entry.faPhonetic ?? `US /${entry.ipaUs}/  UK /${entry.ipaUk}/`;
}

/** Each line is in one language, so no line depends on how an app orders mixed text. */
export function createShareText(entry: Entry): string {
  const glossLanguage = getGlossLanguage(entry.lang);
  const senseLines = entry.senses
    .slice(0, SHARED_SENSE_COUNT)
    .map(({ gloss }, index) =>
      markLine(`${formatSenseNumber(index + 1, glossLanguage)}. ${gloss}`, glossLanguage)
    );
  return [
    markLine(entry.headword, entry.lang),
    markLine(formatPhonetics(entry), "en"),
    ...senseLines,
  ].join("\n");
}
