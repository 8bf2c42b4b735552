import { useWindowDimensions } from "react-native";
import { GUTTER, MAXIMUM_CONTENT_WIDTH } from "../constants/spacing";
import { useSetting } from "../contexts/UserDataContext";
import {
  FONT_SCALES,
  MAXIMUM_SYSTEM_SCALED_SIZE,
  TEXT_SIZES,
  type TextVariant,
} from "../constants/typography";

/** The width of a typical bold letter. */
const LETTER_WIDTH_EM = 0.6;

export function useTextMetrics(variant: TextVariant): {
  fontSize: number;
  maxFontSizeMultiplier: number;
} {
  const fontSize = Math.round(TEXT_SIZES[variant] * FONT_SCALES[useSetting("fontSize")]);
  return { fontSize, maxFontSizeMultiplier: Math.max(1, MAXIMUM_SYSTEM_SCALED_SIZE / fontSize) };
}

/** Estimates how many letters fit on a line that is `inset` inside the screen's gutters. */
export function useLineCapacity(variant: TextVariant, inset: number): number {
  const { fontSize, maxFontSizeMultiplier } = useTextMetrics(variant);
  const { width, fontScale } = useWindowDimensions();
  const lineWidth = Math.min(width, MAXIMUM_CONTENT_WIDTH) - 2 * (GUTTER + inset);
  return lineWidth / (LETTER_WIDTH_EM * fontSize * Math.min(fontScale, maxFontSizeMultiplier));
}
