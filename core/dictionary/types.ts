export type Language = "en" | "fa";

export type Accent = "us" | "uk";

export const PARTS_OF_SPEECH = [
  "noun",
  "verb",
  "adjective",
  "adverb",
  "pronoun",
  "preposition",
  "conjunction",
  "interjection",
  "phrase",
] as const;

export type PartOfSpeech = (typeof PARTS_OF_SPEECH)[number];
