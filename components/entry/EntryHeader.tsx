import type { ReactNode } from "react";
import { STRINGS } from "../../constants/strings";
import type { Entry } from "../../core/dictionary/types";
import { useFavouriteToggle, useShareEntry } from "../../hooks/useEntryActions";
import { Touchable } from "../button/Touchable";
import { Icon } from "../icon/Icon";
import { StarIcon } from "../icon/StarIcon";
import { BackHeader } from "../screen/ScreenHeader";

export function EntryHeader({ entry }: { entry: Entry }): ReactNode {
  const { isFavourite, toggle } = useFavouriteToggle(entry);
  const shareEntry = useShareEntry(entry);
  return (
    <BackHeader>
      <Touchable aria-label={STRINGS.entry.share} onPress={shareEntry}>
        <Icon name="share" />
      </Touchable>
      <Touchable
        aria-label={isFavourite ? STRINGS.entry.removeFavourite : STRINGS.entry.addFavourite}
        onPress={toggle}
      >
        <StarIcon isFilled={isFavourite} />
      </Touchable>
    </BackHeader>
  );
}
