import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import type { ComponentType, ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { ReactTestInstance } from "react-test-renderer";
import { ROW_HEIGHT } from "../../constants/spacing";
import { ServicesContext, TabNavigatorContext } from "../../contexts/ServicesContext";
import type { Services } from "../../services/services";
import type { DeviceState } from "../fakes/device-state";
import { createFakeDevice, type FakeDevice, type FakeDeviceOptions } from "../fakes/fake-device";
import { PlainTabNavigator } from "../PlainTabNavigator";
import { createFileUserDataStorage, createInstalledDictionaryStorage } from "./node-storage";

const LIST_HEIGHT = 800;
/** Longer than the search debounce and the delay before focus. */
const SETTLE_MS = 120;

type Options = Partial<FakeDeviceOptions> & {
  services?: Partial<Services>;
  launchUrl?: string;
  TabNavigator?: ComponentType;
};

function sendLayout(nodes: ReactTestInstance[], height: number): Promise<void> {
  const event = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height } } };
  return act(async () => nodes.forEach((node) => node.props.onLayout(event)));
}

/** Jest has no layout engine, and LegendList shows rows only after it and they are measured. */
async function layOutLists(): Promise<void> {
  const isMeasured = (node: ReactTestInstance): boolean =>
    typeof node.type === "string" && "onLayout" in node.props;
  const lists =
    screen.root?.findAll((node) => isMeasured(node) && node.type === "RCTScrollView") ?? [];
  await sendLayout(lists, LIST_HEIGHT);
  await sendLayout(
    lists.flatMap((list) =>
      list.findAll((node) => isMeasured(node) && node !== list && node.props.onLayout)
    ),
    ROW_HEIGHT
  );
  await act(() => jest.advanceTimersByTimeAsync(0));
}

/** Advances the fake clock, and lets pending queries and renders finish. */
export async function advanceTime(durationMs = SETTLE_MS): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await layOutLists();
}

/** Renders the real routes on the real dictionary, with a fake device. */
export async function renderApp({
  services,
  launchUrl,
  TabNavigator = PlainTabNavigator,
  ...options
}: Options = {}): Promise<FakeDevice> {
  const device = createFakeDevice({
    dictionaryStorage: createInstalledDictionaryStorage(),
    userDataStorage: createFileUserDataStorage(),
    ...options,
  });
  Object.assign(device.services, services);
  if (launchUrl) {
    device.openLink(launchUrl);
  }
  renderRouter("./app", {
    wrapper: ({ children }: { children: ReactNode }) => (
      <ServicesContext value={device.services}>
        <TabNavigatorContext value={TabNavigator}>{children}</TabNavigatorContext>
      </ServicesContext>
    ),
  });
  await advanceTime();
  return device;
}

/** Runs `action` on the fake device, and waits for the app to react. */
export async function runAction(action: () => void): Promise<void> {
  await act(async () => void action());
  await advanceTime();
}

export function setConditions(device: FakeDevice, state: Partial<DeviceState>): Promise<void> {
  return runAction(() => device.setState(state));
}

export function getSearchField() {
  return screen.getByLabelText("Search the dictionary");
}

export function typeText(text: string, field = getSearchField()): Promise<void> {
  return runAction(() => fireEvent.changeText(field, text));
}

export function press(name: string | RegExp, role = "button"): Promise<void> {
  return runAction(() => fireEvent.press(screen.getByRole(role, { name })));
}

export function selectTab(name: string): Promise<void> {
  return press(name, "tab");
}

export function toggleSwitch(name: string): Promise<void> {
  return press(name, "switch");
}

export function pressReturn(text: string): Promise<void> {
  return runAction(() => fireEvent(getSearchField(), "submitEditing", { nativeEvent: { text } }));
}

export async function openWord(headword: string): Promise<void> {
  await typeText(headword);
  await pressReturn(headword);
}

export async function viewWords(headwords: string[]): Promise<void> {
  for (const headword of headwords) {
    await openWord(headword);
    await press("Back");
  }
}

export function getRow(headword: string) {
  return screen.getByRole("button", { name: new RegExp(`^${headword}, `) });
}

function findRowOffset(row: ReturnType<typeof getRow>): number {
  for (let node = row.parent; node; node = node.parent) {
    const { top } = StyleSheet.flatten(node.props.style) ?? {};
    if (typeof top === "number") {
      return top;
    }
  }
  return 0;
}

/** Returns each row's label, such as "apple, noun, سیب", in the order that the list shows them. */
export function listRowLabels(): string[] {
  return screen
    .queryAllByRole("button")
    .filter((row) => /, .+, /.test(row.props.accessibilityLabel ?? "") && findRowOffset(row) >= 0)
    .sort((left, right) => findRowOffset(left) - findRowOffset(right))
    .map((row) => row.props.accessibilityLabel);
}

export function listRowHeadwords(): string[] {
  return listRowLabels().map((label) => label.split(", ")[0]);
}
