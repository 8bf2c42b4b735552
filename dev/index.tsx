import { registerRootComponent } from "expo";
import type { ReactNode } from "react";
import { useLoadedValue } from "../hooks/useLoadedValue";
import { Root } from "../Root";
import { createBrowserSoundOutput } from "./browser/sound-output";
import { takeStartupFault } from "./browser/startup-fault";
import { createBrowserDictionaryStorage, createBrowserUserDataStorage } from "./browser/storage";
import { createFakeDevice } from "./fakes/fake-device";
import { Preview } from "./panel/Preview";
import { PlainTabNavigator } from "./PlainTabNavigator";

const LOCK_TIMEOUT_MS = 1500;

const fault = takeStartupFault();
const device = createFakeDevice({
  dictionaryStorage: createBrowserDictionaryStorage(fault),
  userDataStorage: createBrowserUserDataStorage(fault),
  createSoundOutput: createBrowserSoundOutput,
});

// For the console, the screenshot script and benchmarks, which run without the panel.
Object.assign(globalThis, { device });

/** Only one tab can hold the browser's SQLite files. The lock is held until this tab closes. */
function lockDatabases(): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(
        "databases",
        { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) },
        () => new Promise(() => resolve())
      )
      .catch(reject);
  });
}

function DevRoot(): ReactNode {
  const lock = useLoadedValue("lock", lockDatabases);
  return (
    <Preview device={device}>
      {lock.status === "loaded" && (
        <Root services={device.services} TabNavigator={PlainTabNavigator} />
      )}
      {lock.status === "failed" && (
        <p className="notice">
          Daricheh is open in another tab. Close that tab, then reload this one.
        </p>
      )}
    </Preview>
  );
}

registerRootComponent(DevRoot);
