import { useRef, type ReactNode } from "react";
import { View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import type { SharedValue } from "react-native-reanimated";
import { openEntry } from "../../hooks/open-entry";
import { createStyleHook } from "../../hooks/useColors";
import { Touchable } from "../button/Touchable";
import { Icon } from "../icon/Icon";
import { WordRow, type WordRowProps } from "./WordRow";

const ACTION_WIDTH = 84;
/** A swipe this long removes the row at once. A shorter one reveals the button. */
const FULL_SWIPE_DISTANCE = 2 * ACTION_WIDTH;

type Props = Pick<WordRowProps, "word" | "detail"> & { removeLabel: string; onRemove(): void };

export function RemovableWordRow({ word, detail, removeLabel, onRemove }: Props): ReactNode {
  const styles = useStyles();
  const translation = useRef<SharedValue<number> | null>(null);
  const isSwiped = useRef(false);

  function renderAction(
    _progress: SharedValue<number>,
    rowTranslation: SharedValue<number>
  ): ReactNode {
    translation.current = rowTranslation;
    return (
      // Screen readers use the row's own action instead.
      <View aria-hidden style={styles.action}>
        <Touchable
          tabIndex={-1}
          testID={`remove-${word.headword}`}
          onPress={onRemove}
          style={styles.button}
        >
          <Icon name="delete" color="surface" />
        </Touchable>
      </View>
    );
  }

  function removeAfterFullSwipe(): void {
    if (-(translation.current?.get() ?? 0) > FULL_SWIPE_DISTANCE) {
      onRemove();
    }
  }

  return (
    <Swipeable
      renderRightActions={renderAction}
      onSwipeableOpenStartDrag={() => (isSwiped.current = true)}
      onSwipeableClose={() => (isSwiped.current = false)}
      onSwipeableWillOpen={removeAfterFullSwipe}
    >
      <WordRow
        word={word}
        detail={detail}
        accessibilityActions={[{ name: "remove", label: removeLabel }]}
        onAccessibilityAction={onRemove}
        onPress={() => !isSwiped.current && openEntry(word)}
      />
    </Swipeable>
  );
}

const useStyles = createStyleHook((colors) => ({
  action: { width: ACTION_WIDTH },
  // The colour reaches under the whole row, so that a long swipe shows no gap.
  button: {
    position: "absolute",
    top: 0,
    right: 0,
    bottom: 0,
    width: 8 * ACTION_WIDTH,
    alignItems: "flex-end",
    paddingRight: (ACTION_WIDTH - 22) / 2,
    backgroundColor: colors.destructive,
  },
}));
