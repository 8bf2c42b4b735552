import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GUTTER } from "../../constants/spacing";
import { STRINGS } from "../../constants/strings";
import type { IrregularVerb } from "../../core/dictionary/types";
import { Card } from "../card/Card";
import { AppText } from "../text/AppText";
import { SectionLabel } from "../text/SectionLabel";
import { listVerbCells, VerbColumns } from "../verbs/VerbColumns";

export function IrregularForms({ verb }: { verb: IrregularVerb }): ReactNode {
  const cells = listVerbCells(verb);
  return (
    <>
      <SectionLabel>{STRINGS.entry.irregularForms}</SectionLabel>
      <Card>
        <View style={styles.content}>
          <VerbColumns
            cells={cells}
            renderCell={(columnIndex) => (
              <View
                accessible
                aria-label={`${STRINGS.verbs.columns[columnIndex]}: ${cells[columnIndex].join(", ")}`}
                role="group"
              >
                <AppText variant="label" color="textMuted">
                  {STRINGS.verbs.columns[columnIndex]}
                </AppText>
                <AppText variant="row" fontStyle="bold">
                  {cells[columnIndex].join(",\n")}
                </AppText>
              </View>
            )}
          />
          <AppText variant="detail" color="textMuted">
            {verb.note}
          </AppText>
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ content: { gap: 8, padding: GUTTER } });
