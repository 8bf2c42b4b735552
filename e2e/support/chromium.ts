import fs from "node:fs";
import path from "node:path";
import { chromium, type BrowserContext } from "@playwright/test";

function findChromium(): string {
  const candidates = (process.env.PATH ?? "")
    .split(path.delimiter)
    .flatMap((directory) =>
      ["chromium", "chromium-browser", "google-chrome"].map((name) => path.join(directory, name))
    );
  const executablePath =
    process.env.CHROMIUM_PATH ?? candidates.find((candidate) => fs.existsSync(candidate));
  if (!executablePath) {
    throw new Error("Chromium is not on PATH, and CHROMIUM_PATH is not set");
  }
  return executablePath;
}

/** An empty profile path gives a temporary on-disk profile. In an incognito one, the copy stalls. */
export function launchChromium(
  baseURL: string | undefined,
  deviceScaleFactor = 1
): Promise<BrowserContext> {
  return chromium.launchPersistentContext("", {
    baseURL,
    deviceScaleFactor,
    executablePath: findChromium(),
    viewport: { width: 1000, height: 900 },
    args: ["--disable-background-networking", "--autoplay-policy=no-user-gesture-required"],
  });
}
