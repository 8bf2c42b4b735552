import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { STRINGS } from "../../constants/strings";
import { useUserData } from "../../contexts/UserDataContext";
import { getWordId } from "../../core/dictionary/word";
import { removeFromHistory } from "../../core/user-data/history";
import { groupHistoryByDay, type HistoryDay } from "../../core/user-data/history-days";
import type { HistoryItem } from "../../core/user-data/types";
import { useCommit } from "../../hooks/useCommit";
import { useCurrentDay } from "../../hooks/useCurrentDay";
import { useHistoryActions } from "../../hooks/useHistoryActions";
import { Touchable } from "../button/Touchable";
import { CardSegment } from "../card/Card";
import { Message } from "../message/Message";
import { Screen } from "../screen/Screen";
import { TitleHeader } from "../screen/ScreenHeader";
import { ScreenList, ScreenScroll } from "../screen/ScreenScroll";
import { AppText } from "../text/AppText";
import { SectionLabel } from "../text/SectionLabel";
import { RemovableWordRow } from "../word-row/RemovableWordRow";
import { formatDay, formatViews } from "./history-format";

type HistoryRow = { item: HistoryItem; day: HistoryDay; indexInDay: number };

export function HistoryScreen(): ReactNode {
  const history = useUserData((data) => data.history);
  const now = useCurrentDay();
  const commit = useCommit();
  const { confirmClear } = useHistoryActions();
  const rows = groupHistoryByDay(history, now).flatMap((day) =>
    day.items.map((item, indexInDay) => ({ item, day, indexInDay }))
  );

  function renderRow({ item, day, indexInDay }: HistoryRow): ReactElement {
    return (
      <>
        {indexInDay === 0 && <SectionLabel>{formatDay(day, now)}</SectionLabel>}
        <CardSegment index={indexInDay} count={day.items.length}>
          <RemovableWordRow
            key={getWordId(item)}
            word={item}
            detail={formatViews(item)}
            removeLabel={STRINGS.history.delete}
            onRemove={() => commit(removeFromHistory(item))}
          />
        </CardSegment>
      </>
    );
  }

  return (
    <Screen>
      <TitleHeader title={STRINGS.history.title}>
        {rows.length > 0 && (
          <Touchable onPress={confirmClear} style={styles.clearButton}>
            <AppText color="accent">{STRINGS.history.clearAll}</AppText>
          </Touchable>
        )}
      </TitleHeader>
      {rows.length > 0 ? (
        <ScreenList items={rows} getKey={({ item }) => getWordId(item)} renderItem={renderRow} />
      ) : (
        <ScreenScroll>
          <Message icon="history" title={STRINGS.history.empty} />
        </ScreenScroll>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ clearButton: { marginLeft: "auto" } });
