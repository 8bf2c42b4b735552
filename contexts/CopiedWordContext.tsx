import { useEffect, useState, type ReactNode } from "react";
import { createCopiedWordReader, type CopiedWordReader } from "../core/clipboard/copied-word";
import { useDictionary } from "./DictionaryContext";
import { createRequiredContext } from "./required-context";
import { useServices } from "./ServicesContext";
import { useUserStore } from "./UserDataContext";

const [CopiedWordContext, useCopiedWordReader] =
  createRequiredContext<CopiedWordReader>("CopiedWordContext");

export { useCopiedWordReader };

/** Also updates the widget each time the app comes to the foreground. */
export function CopiedWordProvider({ children }: { children: ReactNode }): ReactNode {
  const { clipboard, widget, isInForeground } = useServices();
  const database = useDictionary();
  const userStore = useUserStore();
  const [reader] = useState(() =>
    createCopiedWordReader({ database, userStore, clipboard, widget })
  );

  useEffect(() => {
    function refreshInForeground(): void {
      if (isInForeground.getState()) {
        void reader.refreshIfInstalled();
      }
    }
    refreshInForeground();
    return isInForeground.subscribe(refreshInForeground);
  }, [isInForeground, reader]);

  return <CopiedWordContext value={reader}>{children}</CopiedWordContext>;
}
