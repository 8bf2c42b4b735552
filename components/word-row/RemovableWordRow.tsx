import { useRef, type ReactNode } from "react";
import { View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { openEntry } from "../../hooks/open-entry";
import { createStyleHook } from "../../hooks/useColors";
import { Icon } from "../icon/Icon";
import { WordRow, type WordRowProps } from "./WordRow";

/** A row that is released short of this distance springs back. */
const REMOVAL_DISTANCE = 110;

type Props = Pick<WordRowProps, "word" | "detail"> & { removeLabel: string; onRemove(): void };

export function RemovableWordRow({ word, detail, removeLabel, onRemove }: Props): ReactNode {
  const styles = useStyles();
  const isSwiping = useRef(false);
  return (
    <Swipeable
      rightThreshold={REMOVAL_DISTANCE}
      renderRightActions={() => (
        <View style={styles.background}>
          <Icon name="delete" color="surface" />
        </View>
      )}
      onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
      onSwipeableClose={() => (isSwiping.current = false)}
      onSwipeableOpen={onRemove}
    >
      <WordRow
        word={word}
        detail={detail}
        accessibilityActions={[{ name: "remove", label: removeLabel }]}
        onAccessibilityAction={onRemove}
        // A pointer that is released over the row at the end of a swipe also counts as a press.
        onPress={() => !isSwiping.current && openEntry(word)}
      />
    </Swipeable>
  );
}

const useStyles = createStyleHook((colors) => ({
  background: {
    flex: 1,
    alignItems: "flex-end",
    justifyContent: "center",
    paddingRight: 30,
    backgroundColor: colors.destructive,
  },
}));
