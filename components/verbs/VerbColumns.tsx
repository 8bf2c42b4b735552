import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { IrregularVerb } from "../../core/dictionary/types";

export const COLUMN_WIDTH = "32%";

export function listVerbCells({ base, past, pastParticiple }: IrregularVerb): string[][] {
  return [[base], past, pastParticiple];
}

/** Three equal columns. A form that is too wide pushes the next cell on and is never broken. */
export function VerbColumns({
  renderCell,
}: {
  renderCell(columnIndex: number): ReactNode;
}): ReactNode {
  return (
    <View style={styles.columns}>
      {[0, 1, 2].map((columnIndex) => (
        <View key={columnIndex} style={[styles.cell, columnIndex < 2 && styles.leadingCell]}>
          {renderCell(columnIndex)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { width: "100%", flexDirection: "row", flexWrap: "wrap", rowGap: 2 },
  cell: { minWidth: COLUMN_WIDTH, maxWidth: "100%" },
  leadingCell: { paddingRight: 8 },
});
