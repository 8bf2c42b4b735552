import type { ReactNode } from "react";
import { STRINGS } from "../../constants/strings";
import { useCopiedWordReader } from "../../contexts/CopiedWordContext";
import { useLoadedValue } from "../../hooks/useLoadedValue";
import { EntryScreen } from "../entry/EntryScreen";
import { LoadingScreen, MessageScreen } from "../message/MessageScreen";

/** Opened by the widget's refresh control: reads the clipboard and shows the word. */
export function CopiedWordScreen(): ReactNode {
  const reader = useCopiedWordReader();
  const outcome = useLoadedValue("copied-word", reader.refresh);
  if (outcome.status !== "loaded") {
    return <LoadingScreen />;
  }
  if (outcome.value.status === "found") {
    return <EntryScreen word={outcome.value.snapshot} />;
  }
  const hint =
    outcome.value.status === "noEntry" ? STRINGS.widget.noEntryHint : STRINGS.widget.unreadHint;
  return <MessageScreen icon="clipboard" title={STRINGS.widget.prompt} hint={hint} />;
}
