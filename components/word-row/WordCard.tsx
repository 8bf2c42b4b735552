import type { ReactNode } from "react";
import { View } from "react-native";
import type { WordSummary } from "../../core/dictionary/types";
import { getWordId } from "../../core/dictionary/word";
import { Card } from "../card/Card";
import { SectionLabel } from "../text/SectionLabel";
import { WordRow } from "./WordRow";

/** A short, labelled list of words. */
export function WordCard({ label, words }: { label: string; words: WordSummary[] }): ReactNode {
  return (
    <View>
      <SectionLabel>{label}</SectionLabel>
      <Card>
        {words.map((word) => (
          <WordRow key={getWordId(word)} word={word} />
        ))}
      </Card>
    </View>
  );
}
