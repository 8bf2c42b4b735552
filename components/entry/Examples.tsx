import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { GUTTER } from "../../constants/spacing";
import { STRINGS } from "../../constants/strings";
import type { Entry } from "../../core/dictionary/types";
import { useColors } from "../../hooks/useColors";
import { useMoreExamples, type MoreExamplesStatus } from "../../hooks/useMoreExamples";
import { PillButton } from "../button/PillButton";
import { Card } from "../card/Card";
import { Icon } from "../icon/Icon";
import { AppText } from "../text/AppText";
import { EmphasizedText } from "../text/EmphasizedText";
import { SectionLabel } from "../text/SectionLabel";

function MoreExamplesButton({
  status,
  onPress,
}: {
  status: MoreExamplesStatus;
  onPress(): void;
}): ReactNode {
  const colors = useColors();
  if (status === "finished") {
    return (
      <AppText variant="detail" color="textMuted" style={styles.finished}>
        {STRINGS.entry.noMoreExamples}
      </AppText>
    );
  }
  const isLoading = status === "loading";
  return (
    <PillButton disabled={isLoading} aria-busy={isLoading} onPress={onPress} style={styles.button}>
      <View aria-hidden>
        {isLoading ? <ActivityIndicator color={colors.accent} /> : <Icon name="globe" size={20} />}
      </View>
      <AppText color="accent" style={styles.buttonLabel}>
        {isLoading ? STRINGS.entry.loadingExamples : STRINGS.entry.moreExamples}
      </AppText>
    </PillButton>
  );
}

export function Examples({ entry }: { entry: Entry }): ReactNode {
  const { isOffered, status, pairs, load } = useMoreExamples(entry);
  const examples = [...entry.examples, ...pairs.map((pair) => ({ ...pair, emphasis: [] }))];
  return (
    <>
      {examples.length > 0 && <SectionLabel>{STRINGS.entry.examples}</SectionLabel>}
      <Card>
        {examples.map(({ en, fa, emphasis }) => (
          <View key={en} style={styles.example}>
            <EmphasizedText text={en} ranges={emphasis} />
            <AppText lang="fa" variant="detail" color="textMuted">
              {fa}
            </AppText>
          </View>
        ))}
      </Card>
      {isOffered && <MoreExamplesButton status={status} onPress={load} />}
    </>
  );
}

const styles = StyleSheet.create({
  example: { gap: 2, paddingHorizontal: GUTTER, paddingVertical: 13 },
  button: { marginTop: 14 },
  buttonLabel: { flexShrink: 1, textAlign: "center" },
  finished: { marginTop: 14, paddingVertical: 11, textAlign: "center" },
});
