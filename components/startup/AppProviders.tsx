import { useState, type ReactNode } from "react";
import { STRINGS } from "../../constants/strings";
import { AppearanceProvider } from "../../contexts/AppearanceContext";
import { CopiedWordProvider } from "../../contexts/CopiedWordContext";
import { DictionaryContext } from "../../contexts/DictionaryContext";
import { ModalContext } from "../../contexts/ModalContext";
import { NewSearchProvider } from "../../contexts/NewSearchContext";
import { ToastProvider } from "../../contexts/ToastContext";
import { UserDataContext } from "../../contexts/UserDataContext";
import { createModalTracker } from "../../core/modal-tracker";
import { useStartup } from "../../hooks/useStartup";
import { StartupScreen } from "./StartupScreen";

const PROBLEM_TOAST_DURATION_MS = 12_000;

/** Renders `children` once both databases are open. The splash screen covers the wait. */
export function AppProviders({ children }: { children: ReactNode }): ReactNode {
  const startup = useStartup();
  const [modals] = useState(createModalTracker);
  if (!startup) {
    return null;
  }
  const {
    userData: { store, problem },
    dictionary,
    retry,
  } = startup;
  const problemToast = problem && {
    message: STRINGS.startup.userDataProblems[problem],
    durationMs: PROBLEM_TOAST_DURATION_MS,
  };

  return (
    <UserDataContext value={store}>
      <AppearanceProvider>
        {dictionary.status === "ready" ? (
          <DictionaryContext value={dictionary.database}>
            <ModalContext value={modals}>
              <ToastProvider initialToast={problemToast}>
                <NewSearchProvider>
                  <CopiedWordProvider>{children}</CopiedWordProvider>
                </NewSearchProvider>
              </ToastProvider>
            </ModalContext>
          </DictionaryContext>
        ) : (
          <StartupScreen status={dictionary.status} onRetry={retry} />
        )}
      </AppearanceProvider>
    </UserDataContext>
  );
}
