import type { Accent } from "../dictionary/types";

export const ACCENT_LOCALES: Record<Accent, string> = { us: "en-US", uk: "en-GB" };

export type Voice = { identifier: string; language: string; isEnhanced: boolean };

/** iOS lists novelty voices (Bells, Zarvox) and the robotic Eloquence voices as en-US and en-GB. */
const NOVELTY_VOICE_PATTERN = /speech\.synthesis\.voice|eloquence/i;
/** Android marks the voices that need a connection. */
const NETWORK_VOICE_PATTERN = /network/i;

/** Returns the best offline voice of `accent`, or undefined when the device has none. */
export function selectVoice(voices: Voice[], accent: Accent): Voice | undefined {
  const candidates = voices.filter(
    ({ identifier, language }) =>
      language.replace("_", "-").toLowerCase() === ACCENT_LOCALES[accent].toLowerCase() &&
      !NOVELTY_VOICE_PATTERN.test(identifier) &&
      !NETWORK_VOICE_PATTERN.test(identifier)
  );
  return candidates.find(({ isEnhanced }) => isEnhanced) ?? candidates[0];
}
