import { useState, type ReactNode } from "react";
import { STRINGS } from "../../constants/strings";
import { useDictionary } from "../../contexts/DictionaryContext";
import { loadIrregularVerbs } from "../../core/dictionary/entries";
import { filterIrregularVerbs } from "../../core/dictionary/filter";
import { useLoadedValue } from "../../hooks/useLoadedValue";
import { Message } from "../message/Message";
import { Screen } from "../screen/Screen";
import { TitleHeader } from "../screen/ScreenHeader";
import { ScreenScroll } from "../screen/ScreenScroll";
import { QueryField } from "../text-field/QueryField";
import { VerbTable } from "./VerbTable";

export function VerbsScreen(): ReactNode {
  const database = useDictionary();
  const verbs = useLoadedValue("irregular-verbs", () => loadIrregularVerbs(database));
  const [query, setQuery] = useState("");
  const matches = verbs.status === "loaded" ? filterIrregularVerbs(verbs.value, query) : [];

  return (
    <Screen>
      <TitleHeader title={STRINGS.verbs.title} />
      <QueryField
        label={STRINGS.verbs.filter}
        placeholder={STRINGS.verbs.filter}
        value={query}
        onChange={setQuery}
      />
      {matches.length > 0 ? (
        <VerbTable verbs={matches} query={query} />
      ) : (
        <ScreenScroll>
          {verbs.status === "loaded" && (
            <Message
              icon="noMatch"
              title={STRINGS.verbs.noMatch}
              hint={STRINGS.verbs.noMatchHint}
            />
          )}
          {verbs.status === "failed" && (
            <Message icon="error" title={STRINGS.verbs.failed} hint={STRINGS.verbs.failedHint} />
          )}
        </ScreenScroll>
      )}
    </Screen>
  );
}
