import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GUTTER } from "../../constants/spacing";
import { ACCENT_LABELS, PERSIAN_POS_NAMES } from "../../constants/strings";
import type { SenseGroup } from "../../core/dictionary/senses";
import type { Entry, Sense } from "../../core/dictionary/types";
import { Card } from "../card/Card";
import { AppText } from "../text/AppText";
import { SenseRow } from "./SenseRow";

function formatPronunciation({ ipaUs, ipaUk }: Sense): string | null {
  if (ipaUs === null) {
    return null;
  }
  return ipaUs === ipaUk
    ? `/${ipaUs}/`
    : `${ACCENT_LABELS.us} /${ipaUs}/   ${ACCENT_LABELS.uk} /${ipaUk}/`;
}

/** A word with two pronunciations shows each under its part of speech, or else under its senses. */
export function SenseCard({
  entry,
  group: { pos, senses },
}: {
  entry: Entry;
  group: SenseGroup;
}): ReactNode {
  const pronunciations = senses.map(formatPronunciation);
  const sharedPronunciation = new Set(pronunciations).size === 1 ? pronunciations[0] : null;
  return (
    <View style={styles.spacing}>
      <Card>
        <View style={styles.content}>
          <View style={styles.heading}>
            <AppText role="heading" fontStyle="italic" color="accent">
              {pos}
            </AppText>
            <AppText lang="fa" variant="note" color="accent">
              {PERSIAN_POS_NAMES[pos]}
            </AppText>
          </View>
          {sharedPronunciation && (
            <AppText
              lang="phonetic"
              variant="detail"
              color="textMuted"
              style={styles.pronunciation}
            >
              {sharedPronunciation}
            </AppText>
          )}
          {senses.map((sense, index) => (
            <SenseRow
              key={index}
              entry={entry}
              sense={sense}
              number={index + 1}
              pronunciation={sharedPronunciation ? null : pronunciations[index]}
            />
          ))}
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  spacing: { marginTop: 12 },
  content: { paddingTop: 14, paddingBottom: 8 },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    paddingHorizontal: GUTTER,
  },
  pronunciation: { paddingHorizontal: GUTTER },
});
