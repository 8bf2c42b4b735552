import type { ReactNode } from "react";
import { STRINGS } from "../../constants/strings";
import { useNewSearch } from "../../contexts/NewSearchContext";
import { Screen } from "../screen/Screen";
import { BackHeader } from "../screen/ScreenHeader";
import { ScreenScroll } from "../screen/ScreenScroll";
import { Message, type MessageProps } from "./Message";

/** A pushed screen that has no entry to show, with a way back to Search. */
export function MessageScreen(messageProps: Omit<MessageProps, "action">): ReactNode {
  const { startNewSearch } = useNewSearch();
  return (
    <Screen>
      <BackHeader />
      <ScreenScroll>
        <Message
          {...messageProps}
          action={{ label: STRINGS.entry.searchInstead, onPress: startNewSearch }}
        />
      </ScreenScroll>
    </Screen>
  );
}

export function BadLinkScreen(): ReactNode {
  return (
    <MessageScreen icon="noMatch" title={STRINGS.entry.notFound} hint={STRINGS.entry.badLinkHint} />
  );
}

/** Loading takes a few milliseconds, so a spinner would only flicker. */
export function LoadingScreen(): ReactNode {
  return (
    <Screen>
      <BackHeader />
    </Screen>
  );
}
