import { expect, type Locator, type Page } from "@playwright/test";

const STARTUP_TIMEOUT_MS = 240_000;

/** The dev entry as a person operates it: the phone frame, and the panel beside it. */
export class App {
  readonly phone: Locator;
  readonly panel: Locator;
  readonly searchField: Locator;

  constructor(readonly page: Page) {
    this.phone = page.getByTestId("phone");
    this.panel = page.getByTestId("panel");
    this.searchField = this.phone.getByRole("textbox", { name: "Search the dictionary" });
  }

  async start(): Promise<void> {
    await this.page.goto("/", { timeout: STARTUP_TIMEOUT_MS });
    await expect(this.searchField).toBeFocused({ timeout: STARTUP_TIMEOUT_MS });
  }

  /** Inactive tabs stay in the page under aria-hidden, so matches inside them are left out. */
  getText(text: string | RegExp): Locator {
    return this.phone
      .getByText(text, { exact: true })
      .filter({ visible: true })
      .and(this.page.locator(':not([aria-hidden="true"] *)'));
  }

  getButton(name: string | RegExp): Locator {
    return this.phone.getByRole("button", { name, exact: true });
  }

  getRows(): Locator {
    return this.getButton(/, .+, /);
  }

  getRow(headword: string): Locator {
    return this.getButton(new RegExp(`^${headword}, `));
  }

  getHeading(name: string): Locator {
    return this.phone.getByRole("heading", { name, exact: true });
  }

  /** The list positions recycled rows absolutely, so their order in the page is not their order. */
  async listHeadwords(): Promise<string[]> {
    const rows = await this.getRows().evaluateAll((elements) =>
      elements.map((element) => ({
        label: element.ariaLabel!,
        top: element.getBoundingClientRect().top,
      }))
    );
    return rows
      .filter(({ top }) => top > 0)
      .sort((left, right) => left.top - right.top)
      .map(({ label }) => label.split(", ")[0]);
  }

  async selectTab(name: string): Promise<void> {
    await this.phone.getByRole("tab", { name }).click();
  }

  async openWord(headword: string): Promise<void> {
    await this.searchField.fill(headword);
    await this.searchField.press("Enter");
    await expect(this.getHeading(headword)).toBeVisible();
  }

  async goBack(): Promise<void> {
    await this.getButton("Back").click();
  }

  async viewWords(headwords: string[]): Promise<void> {
    for (const headword of headwords) {
      await this.openWord(headword);
      await this.goBack();
    }
  }

  /** `beforeRelease` runs while the row is held at `distance`. */
  async swipeLeft(
    row: Locator,
    distance: number,
    beforeRelease?: () => Promise<void>
  ): Promise<void> {
    const { x, y, width, height } = (await row.boundingBox())!;
    await this.page.mouse.move(x + width - 20, y + height / 2);
    await this.page.mouse.down();
    await this.page.mouse.move(x + width - 20 - distance, y + height / 2, { steps: 12 });
    await beforeRelease?.();
    await this.page.mouse.up();
  }
}
