const EXPLANATION_PATTERN = /\([^()]*\)/g;
const SEPARATOR_PATTERN = /[,،]/;

/** Returns the comma-separated equivalents of `gloss`, without explanations in parentheses. */
export function splitEquivalents(gloss: string): string[] {
  return gloss
    .replace(EXPLANATION_PATTERN, " ")
    .split(SEPARATOR_PATTERN)
    .map((equivalent) => equivalent.replace(/\s+/g, " ").trim())
    .filter((equivalent) => equivalent !== "");
}
