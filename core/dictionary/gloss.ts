const EXPLANATION_PATTERN = /\([^()]*\)/g;
/** Text up to and including the next comma outside parentheses. */
const SEGMENT_PATTERN = /(?:\([^()]*\)|[^,،])+[,،]?/g;
const SHORT_GLOSS_EQUIVALENT_COUNT = 2;

export type GlossSegment = {
  /** The segment as written, with its explanation and its comma. */
  text: string;
  /** Empty when the segment is only an explanation. */
  equivalent: string;
};

export function splitGloss(gloss: string): GlossSegment[] {
  return (gloss.match(SEGMENT_PATTERN) ?? []).map((text) => ({
    text: text.trim(),
    equivalent: text
      .replace(EXPLANATION_PATTERN, " ")
      .replace(/[\s,،]+/g, " ")
      .trim(),
  }));
}

/** Returns the comma-separated equivalents of `gloss`, without explanations in parentheses. */
export function splitEquivalents(gloss: string): string[] {
  return splitGloss(gloss)
    .map(({ equivalent }) => equivalent)
    .filter((equivalent) => equivalent !== "");
}

/** Returns the first equivalents of `gloss`, or all of it when it is only an explanation. */
export function shortenGloss(gloss: string): string {
  const separator = gloss.includes("،") ? "، " : ", ";
  return splitEquivalents(gloss).slice(0, SHORT_GLOSS_EQUIVALENT_COUNT).join(separator) || gloss;
}
