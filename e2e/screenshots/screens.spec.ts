import path from "node:path";
import { PROJECT_DIRECTORY } from "../../scripts/paths";
import { test } from "../support/test";
import { tourApp } from "../support/tour";

const VIEWPORTS = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
};

test.use({ deviceScaleFactor: 2 });

for (const [deviceName, viewport] of Object.entries(VIEWPORTS)) {
  for (const colorScheme of ["light", "dark"] as const) {
    for (const fontSize of ["S", "M", "XL"]) {
      const variant = `${deviceName}-${colorScheme}-${fontSize}`;
      test(variant, async ({ app }) => {
        await app.page.setViewportSize(viewport);
        await app.page.emulateMedia({ colorScheme });
        await app.start();
        await app.selectTab("Settings");
        await app.phone.getByRole("radio", { name: fontSize, exact: true }).click();
        await app.selectTab("Search");

        await tourApp(app, async (stateName) => {
          await app.page.screenshot({
            path: path.join(PROJECT_DIRECTORY, "screenshots", variant, `${stateName}.png`),
          });
        });
      });
    }
  }
}
