import type { Clipboard, Widget } from "../core/clipboard/copied-word";
import type { DictionaryStorage } from "../core/dictionary/installation";
import type { AudioSource, ClipFiles, ExampleSource } from "../core/online/sources";
import type { Speaker } from "../core/pronunciation/play-order";
import type { AccelerationSample } from "../core/shake/detector";
import type { SqlDatabase } from "../core/sql-database";
import type { Unsubscribe } from "../core/subscription";
import type { SystemSearchIndex } from "../core/system-integration/search-index";
import type { ShortcutMenu } from "../core/system-integration/shortcuts";
import type { UserDataStorage } from "../core/user-data/open";

/** A value that changes over time, in the shape that `useSyncExternalStore` takes. */
export interface Observable<Value> {
  getState(): Value;
  subscribe(listener: () => void): Unsubscribe;
}

export interface Accelerometer {
  isAvailable(): Promise<boolean>;
  subscribe(listener: (sample: AccelerationSample) => void): Unsubscribe;
}

export interface ExternalLinks {
  /**
   * Reports the URL of each deep link, shortcut, widget tap and system search result, starting with
   * the one that launched the app.
   */
  subscribe(listener: (url: string) => void): Unsubscribe;
}

/** Everything that the app needs from the device. Each entry point passes its own. */
export type Services = {
  dictionaryStorage: DictionaryStorage;
  userDataStorage: UserDataStorage;
  /** False only in the background: a system prompt over the app does not change it. */
  isInForeground: Observable<boolean>;
  isOnline: Observable<boolean>;
  accelerometer: Accelerometer;
  speaker: Speaker;
  clipFiles: ClipFiles;
  /** Null when the build has no provider. */
  audioSource: AudioSource | null;
  createExampleSource: ((dictionary: SqlDatabase) => ExampleSource) | null;
  clipboard: Clipboard;
  widget: Widget;
  searchIndex: SystemSearchIndex;
  shortcutMenu: ShortcutMenu;
  externalLinks: ExternalLinks;
  playHapticTap(): void;
  announce(message: string): void;
  /** Resolves when the share sheet has closed. */
  shareText(text: string): Promise<void>;
  openWebPage(url: string): Promise<void>;
};
