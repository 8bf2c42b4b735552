import type { DictionaryStorage } from "../../core/dictionary/installation";
import type { Speaker } from "../../core/pronunciation/play-order";
import type { AccelerationSample } from "../../core/shake/detector";
import type { Unsubscribe } from "../../core/subscription";
import type { UserDataStorage } from "../../core/user-data/open";
import type { Observable, Services } from "../../services/services";
import {
  createMemoryClipFiles,
  createObservedSpeaker,
  SILENT_SPEAKER,
  type MemoryClipFiles,
} from "./audio";
import { createDeviceStore, type DeviceConditions, type DeviceStore } from "./device-state";
import { createRandom, synthesizeShake, TYPICAL_SHAKE } from "./motion";
import { createFakeAudioSource, createFakeExampleSource } from "./providers";
import {
  createFakeClipboard,
  createFakeSearchIndex,
  createFakeWidget,
  injectWriteFailures,
} from "./system";

/** Separates two replayed motions by more than the detector's cooldown. */
const MOTION_GAP_MS = 2000;

export type FakeDevice = DeviceStore & {
  services: Services;
  clipFiles: MemoryClipFiles;
  sampleListeners: ReadonlySet<unknown>;
  /** Feeds `samples`, by default a typical shake, to the app's real detector. */
  move(samples?: AccelerationSample[]): void;
  /** A link that is opened before the app subscribes counts as the one that launched it. */
  openLink(url: string): void;
};

export type FakeDeviceOptions = {
  dictionaryStorage: DictionaryStorage;
  userDataStorage: UserDataStorage;
  conditions?: Partial<DeviceConditions>;
  createSoundOutput?(clipFiles: MemoryClipFiles): Speaker;
};

function addListener<Listener>(listeners: Set<Listener>, listener: Listener): Unsubscribe {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

function observeCondition(
  device: DeviceStore,
  name: "isOnline" | "isInForeground"
): Observable<boolean> {
  return {
    getState: () => device.getState()[name],
    subscribe: (listener) =>
      device.subscribe((state, previousState) => state[name] !== previousState[name] && listener()),
  };
}

/** Resolves when the panel or a test sets `sharedText` back to null. */
function openShareSheet(device: DeviceStore, text: string): Promise<void> {
  device.setState({ sharedText: text });
  return new Promise((resolve) => {
    const unsubscribe = device.subscribe(({ sharedText }) => {
      if (sharedText === null) {
        unsubscribe();
        resolve();
      }
    });
  });
}

export function createFakeDevice({
  dictionaryStorage,
  userDataStorage,
  conditions = {},
  createSoundOutput,
}: FakeDeviceOptions): FakeDevice {
  const device = createDeviceStore(conditions);
  const clipFiles = createMemoryClipFiles();
  const sampleListeners = new Set<(sample: AccelerationSample) => void>();
  const linkListeners = new Set<(url: string) => void>();
  const launchUrls: string[] = [];
  let sensorClockMs = 0;

  const services: Services = {
    dictionaryStorage,
    userDataStorage: injectWriteFailures(device, userDataStorage),
    isInForeground: observeCondition(device, "isInForeground"),
    isOnline: observeCondition(device, "isOnline"),
    accelerometer: {
      isAvailable: async () => device.getState().hasAccelerometer,
      subscribe: (listener) => addListener(sampleListeners, listener),
    },
    speaker: createObservedSpeaker(device, createSoundOutput?.(clipFiles) ?? SILENT_SPEAKER),
    clipFiles,
    audioSource: createFakeAudioSource(device, clipFiles),
    createExampleSource: () => createFakeExampleSource(device),
    clipboard: createFakeClipboard(device),
    widget: createFakeWidget(device),
    searchIndex: createFakeSearchIndex(device),
    shortcutMenu: { setShortcuts: async (shortcuts) => device.setState({ shortcuts }) },
    externalLinks: {
      subscribe(listener) {
        launchUrls.splice(0).forEach((url) => void Promise.resolve(url).then(listener));
        return addListener(linkListeners, listener);
      },
    },
    playHapticTap: () => device.setState(({ hapticCount }) => ({ hapticCount: hapticCount + 1 })),
    announce: (message) =>
      device.setState(({ announcements }) => ({ announcements: [...announcements, message] })),
    shareText: (text) => openShareSheet(device, text),
    openWebPage: async (openedWebPage) => device.setState({ openedWebPage }),
  };

  function move(samples = synthesizeShake(TYPICAL_SHAKE, createRandom(1))): void {
    for (const sample of samples) {
      sampleListeners.forEach((listener) =>
        listener({ ...sample, timestampMs: sensorClockMs + sample.timestampMs })
      );
    }
    sensorClockMs += samples.at(-1)!.timestampMs + MOTION_GAP_MS;
  }

  function openLink(url: string): void {
    if (linkListeners.size === 0) {
      launchUrls.push(url);
    }
    linkListeners.forEach((listener) => listener(url));
  }

  return { ...device, services, clipFiles, sampleListeners, move, openLink };
}
