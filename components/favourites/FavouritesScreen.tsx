import { useState, type ReactNode } from "react";
import { STRINGS } from "../../constants/strings";
import { useUserData } from "../../contexts/UserDataContext";
import { filterWords } from "../../core/dictionary/filter";
import { getWordId } from "../../core/dictionary/word";
import { useRemoveFavourite } from "../../hooks/useRemoveFavourite";
import { CardSegment } from "../card/Card";
import { Message } from "../message/Message";
import { Screen } from "../screen/Screen";
import { TitleHeader } from "../screen/ScreenHeader";
import { ScreenList, ScreenScroll } from "../screen/ScreenScroll";
import { QueryField } from "../text-field/QueryField";
import { RemovableWordRow } from "../word-row/RemovableWordRow";

export function FavouritesScreen(): ReactNode {
  const favourites = useUserData((data) => data.favourites);
  const removeFavourite = useRemoveFavourite();
  const [query, setQuery] = useState("");
  const matches = filterWords(favourites, query);

  return (
    <Screen>
      <TitleHeader title={STRINGS.favourites.title} />
      {favourites.length > 0 && (
        <QueryField
          label={STRINGS.favourites.filterLabel}
          placeholder={STRINGS.favourites.filter}
          value={query}
          onChange={setQuery}
        />
      )}
      {matches.length > 0 ? (
        <ScreenList
          items={matches}
          query={query}
          getKey={getWordId}
          renderItem={(favourite, index) => (
            <CardSegment index={index} count={matches.length}>
              <RemovableWordRow
                key={getWordId(favourite)}
                word={favourite}
                removeLabel={STRINGS.favourites.remove}
                onRemove={() => removeFavourite(favourite)}
              />
            </CardSegment>
          )}
        />
      ) : (
        <ScreenScroll>
          {favourites.length === 0 ? (
            <Message icon="star" title={STRINGS.favourites.empty} />
          ) : (
            <Message
              icon="noMatch"
              title={STRINGS.favourites.noMatch}
              hint={STRINGS.favourites.noMatchHint}
            />
          )}
        </ScreenScroll>
      )}
    </Screen>
  );
}
