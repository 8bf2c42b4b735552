import { groupBy } from "../collections";
import type { Language, PartOfSpeech, Sense } from "./types";

export type SenseGroup = { pos: PartOfSpeech; senses: Sense[] };

/** Groups keep the order of their first sense. */
export function groupSenses(senses: Sense[]): SenseGroup[] {
  return [...groupBy(senses, ({ pos }) => pos).values()].map((group) => ({
    pos: group[0].pos,
    senses: group,
  }));
}

export function formatSenseNumber(number: number, lang: Language): string {
  const digits = String(number);
  return lang === "fa" ? digits.replace(/\d/g, (digit) => "۰۱۲۳۴۵۶۷۸۹"[Number(digit)]) : digits;
}
