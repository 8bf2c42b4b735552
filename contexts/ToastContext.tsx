import { useEffect, useState, type ReactNode } from "react";
import type { WordReference } from "../core/dictionary/types";
import { createRequiredContext } from "./required-context";
import { useServices } from "./ServicesContext";

const DEFAULT_DURATION_MS = 3000;

export type Toast = {
  message: string;
  /** Follows the message, in its own font and direction. */
  word?: WordReference;
  action?: { label: string; onPress(): void };
  durationMs?: number;
};

const [ToastContext, useToast] = createRequiredContext<{ toast: Toast | null }>("ToastContext");
const [ShowToastContext, useShowToast] =
  createRequiredContext<(toast: Toast | null) => void>("ShowToastContext");

export { useShowToast, useToast };

export function ToastProvider({
  initialToast,
  children,
}: {
  initialToast: Toast | null;
  children: ReactNode;
}): ReactNode {
  const { announce } = useServices();
  const [toast, setToast] = useState(initialToast);

  useEffect(() => {
    if (!toast) {
      return;
    }
    announce([toast.message, toast.word?.headword].filter(Boolean).join(" "));
    const timer = setTimeout(() => setToast(null), toast.durationMs ?? DEFAULT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, announce]);

  return (
    <ShowToastContext value={setToast}>
      <ToastContext value={{ toast }}>{children}</ToastContext>
    </ShowToastContext>
  );
}
