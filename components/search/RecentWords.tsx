import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { STRINGS } from "../../constants/strings";
import { useUserData } from "../../contexts/UserDataContext";
import { useIsShakeEnabled } from "../../hooks/useShake";
import { Message } from "../message/Message";
import { ScreenScroll } from "../screen/ScreenScroll";
import { WordCard } from "../word-row/WordCard";

const RECENT_WORD_COUNT = 10;

export function RecentWords(): ReactNode {
  const history = useUserData((data) => data.history);
  const isShakeEnabled = useIsShakeEnabled();
  return (
    <ScreenScroll>
      {history.length === 0 ? (
        <Message
          icon="translate"
          title={STRINGS.search.prompt}
          hint={isShakeEnabled ? STRINGS.search.shakeHint : undefined}
        />
      ) : (
        <View style={styles.recent}>
          <WordCard label={STRINGS.search.recent} words={history.slice(0, RECENT_WORD_COUNT)} />
        </View>
      )}
    </ScreenScroll>
  );
}

// The field's own margin replaces most of the space above the label.
const styles = StyleSheet.create({ recent: { marginTop: -14 } });
