import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GUTTER } from "../../constants/spacing";
import type { IrregularVerb } from "../../core/dictionary/types";
import { useLineCapacity } from "../../hooks/useTextMetrics";

const COLUMN_INDEXES = [0, 1, 2];
/** When a form of this length does not fit a column, every row is stacked, so they all match. */
const TYPICAL_FORM_LENGTH = 9;

export function listVerbCells({ base, past, pastParticiple }: IrregularVerb): string[][] {
  return [[base], past, pastParticiple];
}

type Props = { cells: string[][]; renderCell(columnIndex: number): ReactNode };

/** Three columns, or the base above the two past forms when a form would have to be broken. */
export function VerbColumns({ cells, renderCell }: Props): ReactNode {
  const formLength = Math.max(TYPICAL_FORM_LENGTH, ...cells.flat().map((form) => form.length));
  const isStacked = formLength * COLUMN_INDEXES.length > useLineCapacity("body", GUTTER);
  return (
    <View style={styles.columns}>
      {COLUMN_INDEXES.map((columnIndex) => (
        <View
          key={columnIndex}
          style={
            isStacked ? styles[columnIndex === 0 ? "stackedBase" : "stackedPast"] : styles.column
          }
        >
          {renderCell(columnIndex)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { width: "100%", flexDirection: "row", flexWrap: "wrap", rowGap: 2 },
  column: { flex: 1 },
  stackedBase: { width: "100%" },
  stackedPast: { minWidth: "49%", maxWidth: "100%", paddingRight: 6 },
});
