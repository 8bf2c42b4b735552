import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { STRINGS } from "../../constants/strings";
import { useUserData } from "../../contexts/UserDataContext";
import { useIsShakeEnabled } from "../../hooks/useShake";
import { Message } from "../message/Message";
import { WordCard } from "../word-row/WordCard";

const RECENT_WORD_COUNT = 10;

export function RecentWords(): ReactNode {
  const history = useUserData((data) => data.history);
  const isShakeEnabled = useIsShakeEnabled();
  if (history.length === 0) {
    return (
      <Message
        icon="translate"
        title={STRINGS.search.prompt}
        hint={isShakeEnabled ? STRINGS.search.shakeHint : undefined}
      />
    );
  }
  return (
    <View style={styles.recent}>
      <WordCard label={STRINGS.search.recent} words={history.slice(0, RECENT_WORD_COUNT)} />
    </View>
  );
}

// The field's own margin replaces most of the space above the label.
const styles = StyleSheet.create({ recent: { marginTop: -14 } });
