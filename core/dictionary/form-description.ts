import type { FormKind } from "./types";

const FORM_NAMES: Record<FormKind, string> = {
  spelling: "other spelling",
  plural: "plural",
  thirdPerson: "he/she/it form",
  present: "present",
  past: "past",
  pastParticiple: "past participle",
  presentParticiple: "-ing form",
  comparative: "comparative",
  superlative: "superlative",
  possessive: "possessive",
  other: "form",
};

/** Returns text such as "past and past participle of buy". */
export function describeForm(kinds: FormKind[], lemma: string): string {
  return `${kinds.map((kind) => FORM_NAMES[kind]).join(" and ")} of ${lemma}`;
}
