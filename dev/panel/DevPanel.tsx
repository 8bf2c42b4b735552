import { useState, type ReactNode } from "react";
import { useStore } from "zustand";
import { STRINGS } from "../../constants/strings";
import { createFixedUrl } from "../../core/links";
import { restartWithFault, STARTUP_FAULTS } from "../browser/startup-fault";
import type { FakeDevice } from "../fakes/fake-device";
import { createRandom, synthesizeShake, TYPICAL_SHAKE } from "../fakes/motion";
import { ConditionCheckbox, LinkList, OptionSelect, ProviderSelect } from "./controls";

const LISTED_INDEX_WORD_COUNT = 20;

type Props = { device: FakeDevice };

function DeviceControls({ device }: Props): ReactNode {
  const [url, setUrl] = useState("daricheh://entry/en/river");
  const sharedText = useStore(device, (state) => state.sharedText);
  return (
    <fieldset>
      <legend>Device</legend>
      <div className="links">
        <button onClick={() => device.move()}>Shake</button>
        <button
          onClick={() =>
            device.move(synthesizeShake({ ...TYPICAL_SHAKE, cycleCount: 0.5 }, createRandom(1)))
          }
        >
          Bump
        </button>
      </div>
      <ConditionCheckbox device={device} name="isOnline" label="Online" />
      <ConditionCheckbox device={device} name="isInForeground" label="In the foreground" />
      <ConditionCheckbox device={device} name="canWriteUserData" label="Saving works" />
      <OptionSelect
        label="Restart with fault"
        options={STARTUP_FAULTS}
        value=""
        onChange={restartWithFault}
      />
      <div className="links">
        <input aria-label="Link" value={url} onChange={({ target }) => setUrl(target.value)} />
        <button onClick={() => device.openLink(url)}>Open link</button>
      </div>
      {sharedText !== null && (
        <div role="group" aria-label="Share sheet">
          <pre>{sharedText}</pre>
          <button onClick={() => device.setState({ sharedText: null })}>Close share sheet</button>
        </div>
      )}
    </fieldset>
  );
}

function AudioControls({ device }: Props): ReactNode {
  const { playedSounds, audioRequestCount } = useStore(device);
  return (
    <fieldset>
      <legend>Audio and examples</legend>
      <ProviderSelect device={device} name="audioProvider" label="Audio provider" />
      <ProviderSelect device={device} name="exampleProvider" label="Example provider" />
      <ConditionCheckbox device={device} name="canPlayClips" label="Clips play" />
      <ConditionCheckbox device={device} name="canSpeak" label="Speech works" />
      <p data-testid="sounds">
        Sounds: {playedSounds.length}. Last: {playedSounds.at(-1) ?? "none"}. Downloads:{" "}
        {audioRequestCount}.
      </p>
    </fieldset>
  );
}

function SystemControls({ device }: Props): ReactNode {
  const { clipboardText, widgetSnapshot, indexedWords, shortcuts } = useStore(device);
  const refreshUrl = createFixedUrl("copiedWord");
  const widgetLink = widgetSnapshot
    ? {
        url: widgetSnapshot.url,
        title: [widgetSnapshot.headword, widgetSnapshot.pos, ...widgetSnapshot.glosses].join(" | "),
      }
    : { url: `${refreshUrl}?from=prompt`, title: STRINGS.widget.prompt };
  return (
    <fieldset>
      <legend>Outside the app</legend>
      <label>
        Clipboard
        <input
          value={clipboardText}
          onChange={({ target }) => device.setState({ clipboardText: target.value })}
        />
      </label>
      <ConditionCheckbox device={device} name="isPasteAllowed" label="Paste prompt accepted" />
      <ConditionCheckbox device={device} name="isWidgetInstalled" label="Widget installed" />
      <ConditionCheckbox device={device} name="canWriteIndex" label="Indexing works" />
      <LinkList
        device={device}
        label="Widget"
        links={[widgetLink, { url: refreshUrl, title: "Refresh" }]}
      />
      <LinkList device={device} label="Shortcuts" links={shortcuts} />
      <LinkList
        device={device}
        label="System search"
        links={indexedWords.slice(0, LISTED_INDEX_WORD_COUNT)}
      />
    </fieldset>
  );
}

export function DevPanel({ device }: Props): ReactNode {
  return (
    <>
      <DeviceControls device={device} />
      <AudioControls device={device} />
      <SystemControls device={device} />
    </>
  );
}
