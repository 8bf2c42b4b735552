/**
 * Keeps the router from opening system URLs by itself. `useExternalLinks` opens them, so that links,
 * shortcuts, widget taps and system search results all follow the same rules.
 */
export function redirectSystemPath({ initial }: { path: string; initial: boolean }): string | null {
  return initial ? "/" : null;
}
