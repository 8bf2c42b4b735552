import type { ReactNode } from "react";
import { STRINGS } from "../../constants/strings";
import { useSearch } from "../../hooks/useSearch";
import { useSearchFocus } from "../../hooks/useSearchFocus";
import { Screen } from "../screen/Screen";
import { QueryField } from "../text-field/QueryField";
import { NewSearchHighlight } from "./NewSearchHighlight";
import { SearchHeader } from "./SearchHeader";
import { SearchResults } from "./SearchResults";

export function SearchScreen(): ReactNode {
  const { query, searchStore, changeQuery, openTopMatch } = useSearch();
  const fieldRef = useSearchFocus();
  return (
    <Screen>
      <SearchHeader />
      <QueryField
        ref={fieldRef}
        isLarge
        label={STRINGS.search.fieldLabel}
        placeholder={STRINGS.search.placeholder}
        value={query}
        onChange={changeQuery}
        onSubmit={openTopMatch}
        onClear={() => fieldRef.current?.focus()}
      >
        <NewSearchHighlight />
      </QueryField>
      <SearchResults searchStore={searchStore} />
    </Screen>
  );
}
