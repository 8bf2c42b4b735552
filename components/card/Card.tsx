import { Children, type ReactNode } from "react";
import { View } from "react-native";
import { CARD_RADIUS } from "../../constants/spacing";
import { createStyleHook } from "../../hooks/useColors";

type SegmentProps = { index: number; count: number; children: ReactNode };

/** One row of a card, so that a virtualised list can draw a card row by row. */
export function CardSegment({ index, count, children }: SegmentProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.segment,
        index === 0 ? styles.first : styles.separated,
        index === count - 1 && styles.last,
      ]}
    >
      {children}
    </View>
  );
}

/** Draws a separator between its children. */
export function Card({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children);
  return (
    <View>
      {rows.map((row, index) => (
        <CardSegment key={index} index={index} count={rows.length}>
          {row}
        </CardSegment>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  segment: { overflow: "hidden", backgroundColor: colors.surface },
  first: { borderTopLeftRadius: CARD_RADIUS, borderTopRightRadius: CARD_RADIUS },
  separated: { borderTopWidth: 1, borderTopColor: colors.separator },
  last: { borderBottomLeftRadius: CARD_RADIUS, borderBottomRightRadius: CARD_RADIUS },
}));
