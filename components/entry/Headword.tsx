import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { LABEL_INSET } from "../../constants/spacing";
import { LINE_HEIGHT_RATIOS } from "../../constants/typography";
import type { Entry } from "../../core/dictionary/types";
import { useLineCapacity, useTextMetrics } from "../../hooks/useTextMetrics";
import { AppText } from "../text/AppText";
import { PronunciationButtons } from "./PronunciationButtons";

const MAXIMUM_LINE_COUNT = 2;
const MINIMUM_FONT_SIZE = 22;

/** Shrinks the headword until its longest word fits on a line, and a phrase on about two. */
function useHeadwordFontSize(headword: string): number {
  const { fontSize } = useTextMetrics("headword");
  const lineCapacity = useLineCapacity("headword", LABEL_INSET);
  const wordLengths = headword.split(/[ -]/).map((word) => word.length);
  const lineLength = Math.max(headword.length / MAXIMUM_LINE_COUNT, ...wordLengths);
  return Math.max(MINIMUM_FONT_SIZE, Math.floor(fontSize * Math.min(1, lineCapacity / lineLength)));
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
