import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { CARD_RADIUS, GUTTER } from "../../constants/spacing";
import { describeForm } from "../../core/dictionary/form-description";
import { findWholeWordMatch } from "../../core/dictionary/search";
import type { SearchResult } from "../../core/dictionary/types";
import { createStyleHook } from "../../hooks/useColors";
import { useResultAnnouncement } from "../../hooks/useResultAnnouncement";
import type { SearchStore } from "../../hooks/useSearch";
import { CardSegment } from "../card/Card";
import { ScreenList } from "../screen/ScreenScroll";
import { WordRow } from "../word-row/WordRow";
import { RecentWords } from "./RecentWords";
import { ResultsFooter } from "./ResultsFooter";

/** A Persian lemma is left out of the description, which is set in the English font. */
function describeMatch(result: SearchResult): string | undefined {
  if (result.matchType !== "inflected") {
    return undefined;
  }
  return describeForm(
    [result.formKind],
    result.lang === "en" ? result.headword : `this ${result.pos}`
  );
}

/**
 * Memoised, because typing renders the screen before there are new results to draw. The list stays
 * mounted without results, so that the first keystroke does not wait for it.
 */
export const SearchResults = memo(function SearchResults({
  searchStore,
}: {
  searchStore: SearchStore;
}): ReactNode {
  const styles = useStyles();
  const search = useStore(searchStore);
  useResultAnnouncement(search?.outcome);
  const results = search?.outcome?.results ?? [];

  // Inflected matches are listed last, yet "books" nearly always means "book".
  const pinnedResult =
    results.at(0)?.matchType === "prefix" ? findWholeWordMatch(results) : undefined;
  return (
    <>
      {pinnedResult && (
        <View style={styles.pinned}>
          <WordRow word={pinnedResult} detail={describeMatch(pinnedResult)} />
        </View>
      )}
      <ScreenList
        items={results}
        query={search?.query}
        footer={search ? <ResultsFooter search={search} /> : <RecentWords />}
        // Keyed by position, each row is updated in place and none is moved.
        getKey={(_result, index) => String(index)}
        renderItem={(result, index) => (
          <CardSegment index={index} count={results.length}>
            <WordRow
              word={result}
              detail={describeMatch(result)}
              typedPrefix={search?.query.trim()}
            />
          </CardSegment>
        )}
      />
    </>
  );
});

const useStyles = createStyleHook((colors) => ({
  pinned: {
    marginHorizontal: GUTTER,
    marginBottom: 10,
    overflow: "hidden",
    borderRadius: CARD_RADIUS,
    borderWidth: 1,
    borderColor: colors.accent,
  },
}));
