import type { AndroidSymbol, SFSymbol } from "expo-symbols";

/** Each icon's name in SF Symbols and in Material Symbols. */
export const ICONS = {
  back: ["chevron.left", "arrow_back_ios_new"],
  chevron: ["chevron.right", "chevron_right"],
  clear: ["xmark.circle.fill", "cancel"],
  clipboard: ["doc.on.clipboard", "content_paste_search"],
  delete: ["trash", "delete"],
  error: ["exclamationmark.circle", "error"],
  externalLink: ["arrow.up.right", "arrow_outward"],
  globe: ["globe", "language"],
  history: ["clock.arrow.circlepath", "history"],
  noMatch: ["text.magnifyingglass", "search_off"],
  playing: ["waveform", "graphic_eq"],
  search: ["magnifyingglass", "search"],
  settings: ["gearshape", "settings"],
  share: ["square.and.arrow.up", "share"],
  speaker: ["speaker.wave.2.fill", "volume_up"],
  speakerOff: ["speaker.slash.fill", "volume_off"],
  star: ["star", "star"],
  storage: ["internaldrive", "storage"],
  table: ["tablecells", "table_rows"],
  translate: ["character.book.closed", "translate"],
} as const satisfies Record<string, [SFSymbol, AndroidSymbol]>;

export type IconName = keyof typeof ICONS;
