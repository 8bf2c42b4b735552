import type { Accent, PartOfSpeech } from "../core/dictionary/types";

const ACCENT_NAMES: Record<Accent, string> = { us: "American", uk: "British" };

export const ACCENT_LABELS: Record<Accent, string> = { us: "US", uk: "UK" };

export const PERSIAN_POS_NAMES: Record<PartOfSpeech, string> = {
  noun: "اسم",
  verb: "فعل",
  adjective: "صفت",
  adverb: "قید",
  pronoun: "ضمیر",
  preposition: "حرف اضافه",
  conjunction: "حرف ربط",
  interjection: "صوت",
  phrase: "عبارت",
};

export const STRINGS = {
  appName: "Daricheh",
  appNamePersian: "دریچه",
  back: "Back",
  cancel: "Cancel",
  clearText: "Clear text",
  saveFailed: "Couldn’t save that change, so it was undone.",
  startup: {
    loading: "Preparing the dictionary…",
    damaged: "Dictionary data damaged — reinstall",
    damagedHint:
      "Installing Daricheh again restores the dictionary. Deleting the app also deletes your history and favourites.",
    storageFull: "Not enough storage",
    storageFullHint: (megabytes: number): string =>
      `The dictionary needs about ${megabytes} MB. Free up some space, then try again.`,
    retry: "Try again",
    userDataProblems: {
      movedAside:
        "Your history and favourites couldn’t be read. The old file was kept, and new lists have been started.",
      unavailable:
        "Your history and favourites couldn’t be opened, so changes won’t be saved. Free up some space and restart the app.",
    },
  },
  search: {
    english: "English · ",
    persian: "فارسی",
    placeholder: "Search",
    fieldLabel: "Search the dictionary",
    prompt: "Type an English or Persian word",
    shakeHint: "Shake your phone on any screen to start a new search.",
    recent: "Recent",
    noMatch: "No entry found",
    noMatchHint: "Check the spelling, or try a single word.",
    suggestions: "Did you mean",
    failed: "Search didn’t work",
    failedHint: "Try again. If it keeps happening, restart the app.",
    resultCount: (count: number): string => (count === 1 ? "1 result" : `${count} results`),
    newSearch: "New search",
  },
  entry: {
    share: "Share",
    shareFailed: "Couldn’t open the share sheet.",
    addFavourite: "Add to favourites",
    removeFavourite: "Remove from favourites",
    play: (accent: Accent): string => `Play ${ACCENT_NAMES[accent]} pronunciation`,
    audioUnavailable: "Audio unavailable",
    copy: "Copy meaning",
    copied: "Meaning copied",
    copyFailed: "Couldn’t copy the meaning.",
    irregularForms: "Irregular forms",
    examples: "Examples",
    moreExamples: "More examples online",
    loadingExamples: "Looking for examples…",
    noMoreExamples: "No more examples",
    failed: "Couldn’t open this word",
    notFound: "Word not found",
    notFoundHint: (headword: string): string =>
      `“${headword}” isn’t in this edition of the dictionary.`,
    badLinkHint: "This link doesn’t lead to a word in the dictionary.",
    searchInstead: "Search for a word",
  },
  history: {
    title: "History",
    empty: "Words you look up appear here.",
    today: "Today",
    yesterday: "Yesterday",
    viewCount: (count: number): string => `${count} views`,
    delete: "Delete",
    clearAll: "Clear all",
    clearTitle: "Clear history?",
    clearMessage:
      "This removes every word from your history and from your phone’s search. Favourites are kept.",
    clear: "Clear",
  },
  favourites: {
    title: "Favourites",
    empty: "Tap the star on any word to keep it here.",
    filter: "Filter",
    filterLabel: "Filter favourites",
    noMatch: "No favourites match",
    noMatchHint: "Try part of a word or of its meaning.",
    remove: "Remove",
    removedWord: "Removed",
    removedWords: (count: number): string => `Removed ${count} words`,
    undo: "Undo",
  },
  verbs: {
    title: "Irregular verbs",
    filter: "Search any form",
    columns: ["Base", "Past", "Past participle"],
    noMatch: "No irregular verb matches",
    noMatchHint: "Most verbs that aren’t listed here add -ed.",
    failed: "Couldn’t load the verbs",
    failedHint: "Restart the app to try again.",
  },
  settings: {
    title: "Settings",
    pronunciation: "Pronunciation",
    accent: "Default accent",
    autoplay: "Autoplay on open",
    silentMode: "Audio plays even in silent mode.",
    onlineAudio: "Online audio",
    onlineAudioHint: "For words with no built-in recording.",
    onlineAudioUnavailable: "This edition has no online audio provider.",
    reading: "Reading",
    fontSize: "Font size",
    shake: "Shake to search",
    shakeUnavailable: "This device has no motion sensor.",
    history: "History",
    historyLimit: "History limit",
    lowerLimitTitle: (limit: number): string => `Keep only ${limit} words?`,
    lowerLimitMessage: (count: number): string =>
      `The ${count === 1 ? "oldest word" : `${count} oldest words`} will be removed from your history.`,
    lowerLimit: "Remove",
    clearHistory: "Clear history",
    about: "About and data credits",
  },
  about: {
    version: (version: string): string => `Version ${version}`,
    privacy: "Your data",
    privacyText:
      "History, favourites and settings stay on this device and in its backups. There is no account, advertising or tracking. Copied text is read only for the widget, and only a matching dictionary word is kept.",
    onlinePrivacyText:
      "Online audio and examples send the provider only the word and its accent or language.",
    dictionary: "The dictionary",
    size: (englishCount: string, persianCount: string, exampleCount: string): string =>
      `${englishCount} English entries, ${persianCount} Persian entries and ${exampleCount} example pairs.`,
    authorship:
      "Meanings, transliterations and examples are model-written. Software checked every row, and a model read the most common words and all flagged rows a second time. No human editor has reviewed them, so check anything that matters.",
    dataCredits: "Data credits",
    fontCredits: "Fonts and icons",
    recordings: "Recordings",
    recordingsText:
      "Recorded by contributors to Wikimedia Commons and the Shtooka project. The clips were trimmed, levelled and re-encoded, and keep their licences.",
    clipCount: (count: number): string => (count === 1 ? "1 clip" : `${count} clips`),
    linkFailed: "Couldn’t open the link.",
  },
  widget: {
    prompt: "Copy an English or Persian word",
    refresh: "Look up the copied word",
    noEntryHint: "The copied text isn’t in the dictionary.",
    unreadHint: "Nothing is copied, or pasting wasn’t allowed.",
  },
};
