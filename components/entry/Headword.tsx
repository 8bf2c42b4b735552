import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { GUTTER, LABEL_INSET, MAXIMUM_CONTENT_WIDTH } from "../../constants/spacing";
import { LINE_HEIGHT_RATIOS } from "../../constants/typography";
import type { Entry } from "../../core/dictionary/types";
import { useTextMetrics } from "../../hooks/useTextMetrics";
import { AppText } from "../text/AppText";
import { PronunciationButtons } from "./PronunciationButtons";

/** The width of a typical bold letter, in font sizes. */
const LETTER_WIDTH_RATIO = 0.6;
const MAXIMUM_LINE_COUNT = 2;
const MINIMUM_FONT_SIZE = 22;

/** Shrinks the headword until its longest word fits on a line, and a phrase on about two. */
function useHeadwordFontSize(headword: string): number {
  const { fontSize } = useTextMetrics("headword");
  const lineWidth =
    Math.min(useWindowDimensions().width, MAXIMUM_CONTENT_WIDTH) - 2 * (GUTTER + LABEL_INSET);
  const lettersPerLine = Math.max(
    headword.length / MAXIMUM_LINE_COUNT,
    ...headword.split(/[ -]/).map((word) => word.length)
  );
  return Math.min(
    fontSize,
    Math.max(MINIMUM_FONT_SIZE, Math.floor(lineWidth / (lettersPerLine * LETTER_WIDTH_RATIO)))
  );
}

export function Headword({ entry }: { entry: Entry }): ReactNode {
  const fontSize = useHeadwordFontSize(entry.headword);
  const lineHeight = Math.round(fontSize * LINE_HEIGHT_RATIOS[entry.lang]);
  return (
    <View style={styles.block}>
      <AppText
        role="heading"
        lang={entry.lang}
        variant="headword"
        fontStyle="bold"
        style={[styles.inset, { fontSize, lineHeight }]}
      >
        {entry.headword}
      </AppText>
      {entry.lang === "en" ? (
        <PronunciationButtons entry={entry} />
      ) : (
        <AppText
          lang="phonetic"
          variant="sense"
          color="textMuted"
          style={[styles.inset, styles.transliteration]}
        >
          {entry.faPhonetic}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { marginBottom: 2 },
  inset: { paddingHorizontal: LABEL_INSET },
  transliteration: { textAlign: "right" },
});
