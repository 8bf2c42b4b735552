import type { ReactNode } from "react";
import { STRINGS } from "../../constants/strings";
import { groupSenses } from "../../core/dictionary/senses";
import type { WordReference } from "../../core/dictionary/types";
import { useEntry } from "../../hooks/useEntry";
import { BadLinkScreen, LoadingScreen, MessageScreen } from "../message/MessageScreen";
import { Screen } from "../screen/Screen";
import { ScreenScroll } from "../screen/ScreenScroll";
import { EntryHeader } from "./EntryHeader";
import { Examples } from "./Examples";
import { Headword } from "./Headword";
import { IrregularForms } from "./IrregularForms";
import { SenseCard } from "./SenseCard";

/** A longer missing word comes from a broken link, and is not repeated in the message. */
const MAXIMUM_QUOTED_LENGTH = 60;

export function EntryScreen({ word }: { word: WordReference }): ReactNode {
  const loadedEntry = useEntry(word);
  if (loadedEntry.status !== "loaded") {
    return loadedEntry.status === "loading" ? (
      <LoadingScreen />
    ) : (
      <MessageScreen icon="error" title={STRINGS.entry.failed} hint={STRINGS.search.failedHint} />
    );
  }

  const entry = loadedEntry.value;
  if (!entry) {
    return word.headword.length > MAXIMUM_QUOTED_LENGTH ? (
      <BadLinkScreen />
    ) : (
      <MessageScreen
        icon="noMatch"
        title={STRINGS.entry.notFound}
        hint={STRINGS.entry.notFoundHint(word.headword)}
      />
    );
  }

  return (
    <Screen>
      <EntryHeader entry={entry} />
      <ScreenScroll>
        <Headword entry={entry} />
        {groupSenses(entry.senses).map((group) => (
          <SenseCard key={group.pos} entry={entry} group={group} />
        ))}
        {entry.irregularVerb && <IrregularForms verb={entry.irregularVerb} />}
        <Examples entry={entry} />
      </ScreenScroll>
    </Screen>
  );
}
