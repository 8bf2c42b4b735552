export type StemType = "present" | "spoken" | "past";

const STEM_SEPARATORS: Record<StemType, string> = { present: ">", spoken: "~", past: "<" };

/** Returns the `word_form` key of a verb stem. `preverb` is "کار" in "کار کردن", or empty. */
export function createStemKey(preverb: string, stem: string, type: StemType): string {
  return preverb + STEM_SEPARATORS[type] + stem;
}

function combineAffixes(heads: string[], tails: string[]): string[] {
  return heads.flatMap((head) => tails.map((tail) => head + tail));
}

const PERSON_ENDINGS = ["م", "ی", "یم", "ید", "ند", "ین", "ن"];
const PRESENT_ENDINGS = ["", "د", "ه", ...PERSON_ENDINGS];
const PAST_ENDINGS = ["", ...PERSON_ENDINGS];
const OBJECT_CLITICS = ["", "ش", "ت", "شون"];

/** What follows the participle in "گفته‌ام", "گفته بودیم", "گفته باشد" and "گفته می‌شود". */
const AUXILIARIES = [
  "",
  "ام",
  "ای",
  "است",
  "ایم",
  "اید",
  "اند",
  ...combineAffixes(["بود", "شد", "نشد", "میشد"], PAST_ENDINGS),
  ...combineAffixes(["باش", "شو", "میشو", "نمیشو"], PRESENT_ENDINGS),
  ...combineAffixes(["شده"], ["", "است", "اند", "بود"]),
];

const ENDINGS: Record<StemType, string[]> = {
  present: combineAffixes(PRESENT_ENDINGS, OBJECT_CLITICS),
  spoken: combineAffixes(PRESENT_ENDINGS, OBJECT_CLITICS),
  past: [...combineAffixes(PAST_ENDINGS, OBJECT_CLITICS), ...combineAffixes(["ه"], AUXILIARIES)],
};

const FUTURE_AUXILIARIES = combineAffixes(["خواه", "نخواه"], ["م", "ی", "د", "یم", "ید", "ند"]);

/** A spoken stem such as "ر" (میرم) is too short to be recognised without a prefix. */
const PREFIXES: Record<StemType, string[]> = {
  present: ["", "می", "نمی", "ب", "ن"],
  spoken: ["می", "نمی", "ب", "ن"],
  past: ["", "می", "نمی", "ن", ...FUTURE_AUXILIARIES],
};

/** A prefix changes a stem that starts with alef: آمد becomes نیامد, and افتد becomes بیفتد. */
function listUnprefixedStems(text: string, prefix: string): string[] {
  if (prefix.length === 1 && text.startsWith("ی")) {
    return [text, text.slice(1), `ا${text.slice(1)}`];
  }
  return prefix.endsWith("می") ? [text, `ا${text}`] : [text];
}

function listKeysOfType(key: string, type: StemType): string[] {
  const stemKeys: string[] = [];
  for (const ending of ENDINGS[type].filter((candidate) => key.endsWith(candidate))) {
    const body = key.slice(0, key.length - ending.length);
    for (let index = 0; index < body.length; index++) {
      for (const prefix of PREFIXES[type].filter((candidate) =>
        body.startsWith(candidate, index)
      )) {
        for (const stem of listUnprefixedStems(body.slice(index + prefix.length), prefix)) {
          stemKeys.push(createStemKey(body.slice(0, index), stem, type));
        }
      }
    }
  }
  return stemKeys;
}

/** Lists the stem keys of every verb of which `key` could be a conjugated form. */
export function listStemKeys(key: string): string[] {
  const types: StemType[] = ["past", "present", "spoken"];
  return [...new Set(types.flatMap((type) => listKeysOfType(key, type)))];
}
