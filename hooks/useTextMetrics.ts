import { useSetting } from "../contexts/UserDataContext";
import {
  FONT_SCALES,
  MAXIMUM_SYSTEM_SCALED_SIZE,
  TEXT_SIZES,
  type TextVariant,
} from "../constants/typography";

export function useTextMetrics(variant: TextVariant): {
  fontSize: number;
  maxFontSizeMultiplier: number;
} {
  const fontSize = Math.round(TEXT_SIZES[variant] * FONT_SCALES[useSetting("fontSize")]);
  return { fontSize, maxFontSizeMultiplier: Math.max(1, MAXIMUM_SYSTEM_SCALED_SIZE / fontSize) };
}
