import type { ReactNode } from "react";
import { STRINGS } from "../../constants/strings";
import { useCorrections } from "../../hooks/useCorrections";
import type { FinishedSearch } from "../../hooks/useSearch";
import { Message } from "../message/Message";
import { WordCard } from "../word-row/WordCard";

/** What follows the result rows or takes their place: a failure, no match, and likelier words. */
export function ResultsFooter({ search }: { search: FinishedSearch }): ReactNode {
  const corrections = useCorrections(search);
  if (!search.outcome) {
    return <Message icon="error" title={STRINGS.search.failed} hint={STRINGS.search.failedHint} />;
  }

  const { results, suggestions } = search.outcome;
  const words = results.length === 0 ? suggestions : corrections;
  return (
    <>
      {results.length === 0 && (
        <Message
          icon="noMatch"
          title={STRINGS.search.noMatch}
          hint={words.length === 0 ? STRINGS.search.noMatchHint : undefined}
        />
      )}
      {words.length > 0 && <WordCard label={STRINGS.search.suggestions} words={words} />}
    </>
  );
}
