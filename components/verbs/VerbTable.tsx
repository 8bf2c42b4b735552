import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GUTTER } from "../../constants/spacing";
import { STRINGS } from "../../constants/strings";
import type { IrregularVerb } from "../../core/dictionary/types";
import { openEntry } from "../../hooks/open-entry";
import { CardSegment } from "../card/Card";
import { PressableRow } from "../card/PressableRow";
import { ScreenList } from "../screen/ScreenScroll";
import { AppText } from "../text/AppText";
import { listVerbCells, VerbColumns } from "./VerbColumns";

function VerbRow({ verb }: { verb: IrregularVerb }): ReactNode {
  const cells = listVerbCells(verb);
  return (
    <PressableRow
      aria-label={cells.map((forms) => forms.join(" or ")).join(", ")}
      onPress={() => openEntry({ lang: "en", headword: verb.base })}
    >
      <VerbColumns
        cells={cells}
        renderCell={(columnIndex) => (
          <AppText fontStyle={columnIndex === 0 ? "bold" : "regular"}>
            {cells[columnIndex].join(",\n")}
          </AppText>
        )}
      />
    </PressableRow>
  );
}

export function VerbTable({ verbs, query }: { verbs: IrregularVerb[]; query: string }): ReactNode {
  return (
    <>
      <View style={styles.heading}>
        <VerbColumns
          cells={[]}
          renderCell={(columnIndex) => (
            <AppText variant="label" color="textMuted">
              {STRINGS.verbs.columns[columnIndex]}
            </AppText>
          )}
        />
      </View>
      <ScreenList
        items={verbs}
        query={query}
        getKey={({ base }) => base}
        renderItem={(verb, index) => (
          <CardSegment index={index} count={verbs.length}>
            <VerbRow verb={verb} />
          </CardSegment>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({ heading: { marginHorizontal: 2 * GUTTER, paddingBottom: 6 } });
