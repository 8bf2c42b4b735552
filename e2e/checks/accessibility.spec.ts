import AxeBuilder from "@axe-core/playwright";
import { expect, test } from "../support/test";
import { tourApp } from "../support/tour";

for (const colorScheme of ["light", "dark"] as const) {
  test(`no ${colorScheme} screen has a serious axe violation`, async ({ app }) => {
    test.slow();
    await app.page.emulateMedia({ colorScheme });
    await app.start();
    const violations = [];

    await tourApp(app, async (stateName) => {
      const results = await new AxeBuilder({ page: app.page }).exclude(".panel").analyze();
      for (const { id, impact, nodes } of results.violations) {
        if (impact === "serious" || impact === "critical") {
          violations.push(`${stateName}: ${id}: ${nodes[0].html.slice(0, 200)}`);
        }
      }
    });

    expect(violations).toEqual([]);
  });
}
