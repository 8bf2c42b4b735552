export const LIGHT_COLORS = {
  background: "#F1ECE1",
  surface: "#FBF8F1",
  text: "#26231D",
  textMuted: "#6A6152",
  separator: "#E0D8C7",
  accent: "#0B6B70",
  accentSurface: "#DCEBE7",
  favourite: "#A86F00",
  destructive: "#B3352F",
  /** The accent on a surface in the text colour, such as the toast. */
  inverseAccent: "#63C7C2",
  switchTrack: "#B9AF9B",
  switchThumb: "#FFFFFF",
  scrim: "#14171A99",
} as const;

export type ColorName = keyof typeof LIGHT_COLORS;

export type Colors = Record<ColorName, `#${string}`>;

export const DARK_COLORS: Colors = {
  background: "#14171A",
  surface: "#1F2428",
  text: "#EEE9DE",
  textMuted: "#A6A295",
  separator: "#31383D",
  accent: "#63C7C2",
  accentSurface: "#1B3839",
  favourite: "#F0B84A",
  destructive: "#F08A80",
  inverseAccent: "#0B6B70",
  switchTrack: "#4C555B",
  switchThumb: "#FFFFFF",
  scrim: "#000000B3",
};
