import type { WordReference } from "./dictionary/types";

const URL_SCHEME = "daricheh";

const URL_PREFIX = `${URL_SCHEME}://`;

/** Where a link, an icon shortcut, the widget or a system search result leads. */
export type LinkTarget =
  | { type: "entry"; word: WordReference }
  | { type: "newSearch" | "favourites" | "copiedWord" | "notFound" };

const FIXED_PATHS = {
  newSearch: "search",
  favourites: "favourites",
  copiedWord: "copied",
} as const;

export function createEntryPath({ lang, headword }: WordReference): `/entry/${string}` {
  return `/entry/${lang}/${encodeURIComponent(headword)}`;
}

export function createEntryUrl(word: WordReference): string {
  return URL_PREFIX + createEntryPath(word).slice(1);
}

export function createFixedUrl(type: keyof typeof FIXED_PATHS): string {
  return URL_PREFIX + FIXED_PATHS[type];
}

function parseEntryPath(path: string): LinkTarget {
  const match = /^entry\/(en|fa)\/(.+)$/i.exec(path);
  if (!match) {
    return { type: "notFound" };
  }
  try {
    const lang = match[1].toLowerCase() === "fa" ? "fa" : "en";
    return { type: "entry", word: { lang, headword: decodeURIComponent(match[2]) } };
  } catch {
    // decodeURIComponent throws on a malformed percent escape.
    return { type: "notFound" };
  }
}

/** Returns null for a URL that only opens the app, or that belongs to the development client. */
export function parseLink(url: string): LinkTarget | null {
  if (!url.toLowerCase().startsWith(URL_PREFIX)) {
    return null;
  }
  const path = url.slice(URL_PREFIX.length).split(/[?#]/)[0].split("/").filter(Boolean).join("/");
  if (path === "" || path === "expo-development-client") {
    return null;
  }
  const fixedType = (Object.keys(FIXED_PATHS) as (keyof typeof FIXED_PATHS)[]).find(
    (type) => FIXED_PATHS[type] === path
  );
  return fixedType ? { type: fixedType } : parseEntryPath(path);
}
