import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { shortenGloss } from "../../core/dictionary/gloss";
import type { WordSummary } from "../../core/dictionary/types";
import { getGlossLanguage } from "../../core/dictionary/word";
import { openEntry } from "../../hooks/open-entry";
import { LETTER_WIDTH_EM, useTextMetrics } from "../../hooks/useTextMetrics";
import type { TouchableProps } from "../button/Touchable";
import { PressableRow } from "../card/PressableRow";
import { AppText } from "../text/AppText";
import { EmphasizedText } from "../text/EmphasizedText";

/** With room for fewer letters than this beside the headword, the meaning takes its own line. */
const VISIBLE_GLOSS_LENGTH = 11;

export type WordRowProps = Omit<TouchableProps, "children" | "style"> & {
  word: WordSummary;
  /** Replaces the part of speech, on a line of its own. */
  detail?: string;
  /** The typed text, shown in bold at the start of an English headword. */
  typedPrefix?: string;
};

export function WordRow({ word, detail, typedPrefix = "", ...rowProps }: WordRowProps): ReactNode {
  const { lang, headword, pos } = word;
  const { displayedSize } = useTextMetrics("body");
  const isPersian = lang === "fa";
  const gloss = shortenGloss(word.gloss);
  const minimumGlossWidth =
    Math.min(gloss.length, VISIBLE_GLOSS_LENGTH) * LETTER_WIDTH_EM * displayedSize;
  const emphasisLength = headword.toLowerCase().startsWith(typedPrefix.toLowerCase())
    ? typedPrefix.length
    : 0;

  return (
    <PressableRow
      aria-label={[headword, detail ?? pos, gloss].join(", ")}
      accessibilityLanguage={isPersian ? "fa-IR" : undefined}
      onPress={() => openEntry(word)}
      style={[styles.row, isPersian && styles.reversed]}
      {...rowProps}
    >
      <View
        style={[styles.word, isPersian && styles.reversed, detail !== undefined && styles.stacked]}
      >
        {isPersian ? (
          <AppText lang="fa" variant="row" style={styles.shrinking}>
            {headword}
          </AppText>
        ) : (
          <EmphasizedText
            variant="row"
            text={headword}
            ranges={emphasisLength > 0 ? [[0, emphasisLength]] : []}
            style={styles.shrinking}
          />
        )}
        {detail === undefined ? (
          <AppText variant="note" fontStyle="italic" color="textMuted">
            {pos}
          </AppText>
        ) : (
          <AppText variant="caption" color="textMuted" style={isPersian && styles.rightAligned}>
            {detail}
          </AppText>
        )}
      </View>
      <AppText
        lang={getGlossLanguage(lang)}
        color="textMuted"
        numberOfLines={1}
        style={[styles.gloss, { flexBasis: minimumGlossWidth }]}
      >
        {gloss}
      </AppText>
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: "wrap", alignContent: "center" },
  reversed: { flexDirection: "row-reverse" },
  word: {
    maxWidth: "100%",
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: 8,
  },
  stacked: { flexDirection: "column", flexWrap: "nowrap", alignItems: "stretch" },
  shrinking: { flexShrink: 1, maxWidth: "100%" },
  rightAligned: { textAlign: "right" },
  gloss: { flexGrow: 1, flexShrink: 1 },
});
