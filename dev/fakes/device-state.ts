import { createStore, type StoreApi } from "zustand/vanilla";
import type { WidgetSnapshot } from "../../core/clipboard/snapshot";
import type { IndexedWord } from "../../core/system-integration/search-index";
import type { Shortcut } from "../../core/system-integration/shortcuts";

export const PROVIDER_MODES = ["ok", "slow", "stall", "error"] as const;

export type ProviderMode = (typeof PROVIDER_MODES)[number];

const INITIAL_CONDITIONS = {
  isInForeground: true,
  isOnline: true,
  hasAccelerometer: true,
  audioProvider: "ok" as ProviderMode,
  exampleProvider: "ok" as ProviderMode,
  canPlayClips: true,
  canSpeak: true,
  canWriteUserData: true,
  canWriteIndex: true,
  clipboardText: "",
  isPasteAllowed: true,
  isWidgetInstalled: true,
};

const INITIAL_EFFECTS = {
  /** Such as "bundled us_0123.m4a", "file sample-1.wav" or "speech uk water". */
  playedSounds: [] as string[],
  activeSoundCount: 0,
  audioRequestCount: 0,
  clipboardReadCount: 0,
  hapticCount: 0,
  announcements: [] as string[],
  /** The text in the open share sheet. */
  sharedText: null as string | null,
  openedWebPage: null as string | null,
  widgetSnapshot: null as WidgetSnapshot | null,
  indexedWords: [] as IndexedWord[],
  shortcuts: [] as Shortcut[],
};

/** What the panel or a test sets. */
export type DeviceConditions = typeof INITIAL_CONDITIONS;

/** The conditions, and what the app has done to the device. */
export type DeviceState = DeviceConditions & typeof INITIAL_EFFECTS;

export type DeviceStore = StoreApi<DeviceState>;

export function createDeviceStore(conditions: Partial<DeviceConditions>): DeviceStore {
  return createStore<DeviceState>(() => ({
    ...INITIAL_CONDITIONS,
    ...INITIAL_EFFECTS,
    ...conditions,
  }));
}
