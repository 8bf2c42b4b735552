import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { CARD_RADIUS, GUTTER } from "../../constants/spacing";
import { STRINGS } from "../../constants/strings";
import { describeForm } from "../../core/dictionary/form-description";
import { findWholeWordMatch } from "../../core/dictionary/search";
import type { SearchResult } from "../../core/dictionary/types";
import { createStyleHook } from "../../hooks/useColors";
import type { FinishedSearch } from "../../hooks/useSearch";
import { CardSegment } from "../card/Card";
import { Message } from "../message/Message";
import { ScreenList, ScreenScroll } from "../screen/ScreenScroll";
import { WordCard } from "../word-row/WordCard";
import { WordRow } from "../word-row/WordRow";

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

/** Memoised, because typing renders the screen before there are new results to draw. */
export const SearchResults = memo(function SearchResults({
  search: { query, outcome },
}: {
  search: FinishedSearch;
}): ReactNode {
  const styles = useStyles();
  if (!outcome) {
    return (
      <ScreenScroll>
        <Message icon="error" title={STRINGS.search.failed} hint={STRINGS.search.failedHint} />
      </ScreenScroll>
    );
  }

  const { results, suggestions } = outcome;
  if (results.length === 0) {
    return (
      <ScreenScroll>
        <Message
          icon="noMatch"
          title={STRINGS.search.noMatch}
          hint={suggestions.length === 0 ? STRINGS.search.noMatchHint : undefined}
        />
        {suggestions.length > 0 && (
          <WordCard label={STRINGS.search.suggestions} words={suggestions} />
        )}
      </ScreenScroll>
    );
  }

  // Inflected matches are listed last, yet "books" nearly always means "book".
  const pinnedResult = results[0].matchType === "prefix" ? findWholeWordMatch(results) : undefined;
  return (
    <>
      {pinnedResult && (
        <View style={styles.pinned}>
          <WordRow word={pinnedResult} detail={describeMatch(pinnedResult)} />
        </View>
      )}
      <ScreenList
        items={results}
        query={query}
        // Keyed by position, each row is updated in place and none is moved.
        getKey={(_result, index) => String(index)}
        renderItem={(result, index) => (
          <CardSegment index={index} count={results.length}>
            <WordRow word={result} detail={describeMatch(result)} typedPrefix={query.trim()} />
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
