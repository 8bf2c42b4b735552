import { AppState } from "react-native";
import { observeForeground } from "../foreground";

function listChanges(appStates) {
  const isInForeground = observeForeground();
  const changes = [];
  isInForeground.subscribe(() => changes.push(isInForeground.getState()));
  appStates.forEach((appState) =>
    jest.mocked(AppState.addEventListener).mock.lastCall[1](appState)
  );
  return changes;
}

test("the paste prompt's return is not a return to the foreground", () => {
  expect(listChanges(["inactive", "active"])).toEqual([]);
});

test("leaving the app and coming back is reported", () => {
  expect(listChanges(["inactive", "background", "active"])).toEqual([false, true]);
});
