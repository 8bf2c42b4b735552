import { PART_OF_SPEECH_CODES } from "./columns";
import type { PronunciationRow, SenseRow } from "./rows";

export function appliesToSense(selector: string, { pos, note }: SenseRow): boolean {
  return selector === note || PART_OF_SPEECH_CODES.get(selector) === pos;
}

/** Chooses among the `rows` of one headword: the row that names `sense`, or else the default. */
export function selectPronunciation(
  rows: PronunciationRow[],
  sense: SenseRow
): PronunciationRow | undefined {
  return (
    rows.find(({ appliesTo }) => appliesTo.some((selector) => appliesToSense(selector, sense))) ??
    rows.find(({ appliesTo }) => appliesTo.length === 0)
  );
}
