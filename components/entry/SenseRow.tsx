import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { GUTTER, TOUCH_TARGET } from "../../constants/spacing";
import { STRINGS } from "../../constants/strings";
import { splitGloss } from "../../core/dictionary/gloss";
import { formatSenseNumber } from "../../core/dictionary/senses";
import type { Entry, Sense } from "../../core/dictionary/types";
import { getGlossLanguage } from "../../core/dictionary/word";
import { openEntry } from "../../hooks/open-entry";
import { useCopyMeaning } from "../../hooks/useEntryActions";
import { Touchable } from "../button/Touchable";
import { Icon } from "../icon/Icon";
import { AppText } from "../text/AppText";

/** Equivalents overlap their neighbours by this much, so wrapped lines stay close together. */
const TARGET_OVERLAP = 6;

type Props = { entry: Entry; sense: Sense; number: number; pronunciation: string | null };

export function SenseRow({ entry, sense, number, pronunciation }: Props): ReactNode {
  const copyMeaning = useCopyMeaning();
  const lang = getGlossLanguage(entry.lang);
  const isPersian = lang === "fa";
  const segments = splitGloss(sense.gloss).map((segment) => ({
    ...segment,
    open: entry.linkedHeadwords.includes(segment.equivalent)
      ? () => openEntry({ lang, headword: segment.equivalent })
      : undefined,
  }));
  const openFirstEquivalent = isPersian ? undefined : segments.find(({ open }) => open)?.open;
  const copySense = (): void => copyMeaning(sense.gloss);

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={openFirstEquivalent}
      onLongPress={copySense}
      style={[styles.row, isPersian && styles.reversed]}
    >
      <View style={styles.marker}>
        <AppText lang={lang} variant="note" color="accent">
          {formatSenseNumber(number, lang)}
        </AppText>
      </View>
      <View style={[styles.meaning, isPersian && styles.reversed]}>
        {segments.map(({ text, open }) => (
          <Touchable
            key={text}
            role={open ? "link" : "none"}
            accessibilityLanguage={isPersian ? "fa-IR" : undefined}
            accessibilityActions={[{ name: "copy", label: STRINGS.entry.copy }]}
            onAccessibilityAction={copySense}
            onPress={open}
            onLongPress={copySense}
            style={styles.equivalent}
          >
            <AppText lang={lang} variant="sense">
              {text}
            </AppText>
          </Touchable>
        ))}
        {(sense.note ?? pronunciation) !== null && (
          <View style={[styles.notes, isPersian && styles.oppositeNotes]}>
            {sense.note && (
              <AppText variant="note" fontStyle="italic" color="textMuted">
                {sense.note}
              </AppText>
            )}
            {pronunciation && (
              <AppText lang="phonetic" variant="note" color="textMuted">
                {pronunciation}
              </AppText>
            )}
          </View>
        )}
      </View>
      {openFirstEquivalent && (
        <View style={styles.marker}>
          <Icon name="chevron" size={16} color="textMuted" />
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", columnGap: 6, paddingHorizontal: GUTTER },
  reversed: { flexDirection: "row-reverse" },
  marker: { minWidth: 18, minHeight: TOUCH_TARGET, justifyContent: "center" },
  meaning: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 6,
    paddingVertical: TARGET_OVERLAP,
  },
  equivalent: {
    minWidth: 0,
    maxWidth: "100%",
    marginVertical: -TARGET_OVERLAP,
    paddingVertical: TARGET_OVERLAP,
    alignItems: "stretch",
  },
  notes: { maxWidth: "100%", paddingLeft: 4 },
  oppositeNotes: { marginRight: "auto", paddingLeft: 0, paddingRight: 10 },
});
