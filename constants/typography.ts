import type { FontSize } from "../core/user-data/types";

export type Script = "en" | "fa" | "phonetic";

export type FontStyle = "regular" | "bold" | "italic";

/** Literata lacks the IPA letters, and React Native does not fall back between custom fonts. */
export const FONT_FAMILIES = {
  en: {
    regular: "Literata_400Regular",
    bold: "Literata_600SemiBold",
    italic: "Literata_400Regular_Italic",
  },
  fa: {
    regular: "Vazirmatn_400Regular",
    bold: "Vazirmatn_700Bold",
    italic: "Vazirmatn_400Regular",
  },
  phonetic: {
    regular: "NotoSerif_400Regular",
    bold: "NotoSerif_400Regular",
    italic: "NotoSerif_400Regular",
  },
} as const satisfies Record<Script, Record<FontStyle, string>>;

/** Android clips Persian letters below 1.7. */
export const LINE_HEIGHT_RATIOS: Record<Script, number> = { en: 1.4, fa: 1.7, phonetic: 1.45 };

export const TEXT_SIZES = {
  headword: 42,
  title: 28,
  field: 21,
  sense: 19,
  row: 18,
  body: 17,
  detail: 15,
  note: 14,
  caption: 13,
  label: 12,
};

export type TextVariant = keyof typeof TEXT_SIZES;

export const FONT_SCALES: Record<FontSize, number> = { S: 0.9, M: 1, L: 1.15, XL: 1.3 };

/** The system's text size enlarges each style up to this size, so titles leave room for content. */
export const MAXIMUM_SYSTEM_SCALED_SIZE = 46;
