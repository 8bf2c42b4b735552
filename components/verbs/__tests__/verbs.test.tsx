import { screen } from "expo-router/testing-library";
import {
  listRowLabels,
  press,
  renderApp,
  selectTab,
  typeText,
} from "../../../dev/testing/render-app";

async function searchVerbs(query) {
  await renderApp();
  await selectTab("Verbs");
  await typeText(query, screen.getByLabelText("Search any form"));
}

test("a past form finds its verb", async () => {
  await searchVerbs("went");
  expect(listRowLabels()).toEqual(["go, went, gone"]);
});

test("a row opens the verb's entry", async () => {
  await searchVerbs("seen");
  await press("see, saw, seen");
  expect(screen).toHavePathname("/entry/en/see");
});

test("a regular verb shows the no-match state", async () => {
  await searchVerbs("walked");
  expect(screen.getByText("No irregular verb matches")).toBeOnTheScreen();
});
