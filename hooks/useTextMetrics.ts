import { GUTTER, MAXIMUM_CONTENT_WIDTH } from "../constants/spacing";
import { MAXIMUM_SYSTEM_SCALED_SIZE, TEXT_SIZES, type TextVariant } from "../constants/typography";
import { useAppearance } from "../contexts/AppearanceContext";

/** The width of a typical bold letter. */
export const LETTER_WIDTH_EM = 0.6;

type TextMetrics = {
  fontSize: number;
  maxFontSizeMultiplier: number;
  /** `fontSize` after the system's text size. */
  displayedSize: number;
};

export function useTextMetrics(variant: TextVariant): TextMetrics {
  const { appFontScale, systemFontScale } = useAppearance();
  const fontSize = Math.round(TEXT_SIZES[variant] * appFontScale);
  const maxFontSizeMultiplier = Math.max(1, MAXIMUM_SYSTEM_SCALED_SIZE / fontSize);
  return {
    fontSize,
    maxFontSizeMultiplier,
    displayedSize: fontSize * Math.min(systemFontScale, maxFontSizeMultiplier),
  };
}

/** Estimates how many letters fit on a line that is `inset` inside the screen's gutters. */
export function useLineCapacity(variant: TextVariant, inset: number): number {
  const lineWidth =
    Math.min(useAppearance().appWidth, MAXIMUM_CONTENT_WIDTH) - 2 * (GUTTER + inset);
  return lineWidth / (LETTER_WIDTH_EM * useTextMetrics(variant).displayedSize);
}
