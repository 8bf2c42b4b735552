import type { ReactNode } from "react";
import { useStore } from "zustand";
import { PROVIDER_MODES, type DeviceConditions, type ProviderMode } from "../fakes/device-state";
import type { FakeDevice } from "../fakes/fake-device";

type ConditionName<Value> = {
  [Name in keyof DeviceConditions]: DeviceConditions[Name] extends Value ? Name : never;
}[keyof DeviceConditions];

type Props<Value> = { device: FakeDevice; name: ConditionName<Value>; label: string };

export function ConditionCheckbox({ device, name, label }: Props<boolean>): ReactNode {
  const isChecked = useStore(device, (state) => state[name]);
  return (
    <label>
      <input
        type="checkbox"
        checked={isChecked}
        onChange={({ target }) => device.setState({ [name]: target.checked })}
      />
      {label}
    </label>
  );
}

export function ProviderSelect({ device, name, label }: Props<ProviderMode>): ReactNode {
  const mode = useStore(device, (state) => state[name]);
  return (
    <OptionSelect
      label={label}
      options={PROVIDER_MODES}
      value={mode}
      onChange={(value) => device.setState({ [name]: value })}
    />
  );
}

type SelectProps<Option> = {
  label: string;
  options: readonly Option[];
  value: Option | "";
  onChange(option: Option): void;
};

export function OptionSelect<Option extends string>({
  label,
  options,
  value,
  onChange,
}: SelectProps<Option>): ReactNode {
  return (
    <label>
      {label}
      <select
        aria-label={label}
        value={value}
        onChange={({ target }) => onChange(target.value as Option)}
      >
        {value === "" && <option value="">Choose…</option>}
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

type LinkListProps = { device: FakeDevice; label: string; links: { url: string; title: string }[] };

export function LinkList({ device, label, links }: LinkListProps): ReactNode {
  return (
    <div role="group" aria-label={label} className="links">
      <b>{label}</b>
      {links.map(({ url, title }) => (
        <button key={url} onClick={() => device.openLink(url)}>
          {title}
        </button>
      ))}
    </div>
  );
}
