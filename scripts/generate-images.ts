import fs from "node:fs";
import path from "node:path";
import { Resvg } from "@resvg/resvg-js";
import { DARK_COLORS, LIGHT_COLORS } from "../constants/colors";
import { PROJECT_DIRECTORY } from "./paths";

const IMAGE_DIRECTORY = path.join(PROJECT_DIRECTORY, "assets", "images");
const ARCH_SVG = fs.readFileSync(path.join(IMAGE_DIRECTORY, "icon.svg"), "utf8");
/** Android masks an adaptive icon to a circle of 61% of its width. */
const ADAPTIVE_SCALE = 0.66;
const { background: paper, surface, accent, accentSurface, text, textMuted } = LIGHT_COLORS;

const FONT_FILES = [
  "literata/600SemiBold/Literata_600SemiBold",
  "literata/400Regular_Italic/Literata_400Regular_Italic",
  "vazirmatn/400Regular/Vazirmatn_400Regular",
].map((font) => require.resolve(`@expo-google-fonts/${font}.ttf`));

const SHORTCUT_PATHS = {
  search: "M15 15l5 5M17 10.5a6.5 6.5 0 1 1-13 0 6.5 6.5 0 0 1 13 0z",
  favourite: "M12 3.5l2.6 5.7 6.2.7-4.6 4.2 1.3 6.1L12 17.1l-5.5 3.1 1.3-6.1-4.6-4.2 6.2-.7z",
  recent: "M12 7.5V12l3 2M20 12a8 8 0 1 1-16 0 8 8 0 0 1 16 0z",
};

const WIDGET_PREVIEW = `
  <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 340 150">
    <rect width="340" height="150" rx="16" fill="${surface}"/>
    <text x="16" y="46" font-family="Literata" font-weight="600" font-size="24" fill="${text}">honest</text>
    <text x="104" y="45" font-family="Literata" font-style="italic" font-size="14" fill="${textMuted}">adjective</text>
    <circle cx="302" cy="38" r="22" fill="${accentSurface}"/>
    <path transform="translate(290 26)" d="M19 12a7 7 0 1 1-2.2-5.1L19 9M19 4.5V9h-4.5" fill="none" stroke="${accent}" stroke-width="1.8" stroke-linecap="round"/>
    <g font-family="Vazirmatn" text-anchor="end">
      <g font-size="14" fill="${accent}"><text x="324" y="90">۱</text><text x="324" y="124">۲</text></g>
      <g font-size="18" fill="${text}"><text x="300" y="90">صادق، راستگو</text><text x="300" y="124">صادقانه، بی‌پرده</text></g>
    </g>
  </svg>`;

function writePng(name: string, svg: string, width: number, background?: string): void {
  const renderer = new Resvg(svg, {
    background,
    fitTo: { mode: "width", value: width },
    font: { fontFiles: FONT_FILES, loadSystemFonts: false },
  });
  fs.writeFileSync(path.join(IMAGE_DIRECTORY, `${name}.png`), renderer.render().asPng());
}

function drawArch(color: string, scale = 1): string {
  const margin = (1024 / scale - 1024) / 2;
  const viewBox = [-margin, -margin, 1024 + 2 * margin, 1024 + 2 * margin].join(" ");
  return ARCH_SVG.replace("currentColor", color).replace("0 0 1024 1024", viewBox);
}

function drawShortcutIcon(iconPath: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-18 -18 60 60"><path d="${iconPath}" fill="none" stroke="${paper}" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"/></svg>`;
}

writePng("icon", drawArch(paper), 1024, accent);
writePng("icon-dev", drawArch(paper), 1024, text);
writePng("about-icon", drawArch(paper), 256, accent);
writePng("adaptive-foreground", drawArch(paper, ADAPTIVE_SCALE), 1024);
writePng("adaptive-monochrome", drawArch("#000000", ADAPTIVE_SCALE), 1024);
writePng("splash", drawArch(accent), 1024);
writePng("splash-dark", drawArch(DARK_COLORS.accent), 1024);
writePng("widget-preview", WIDGET_PREVIEW, 680);
for (const [name, iconPath] of Object.entries(SHORTCUT_PATHS)) {
  writePng(`shortcut-${name}`, drawShortcutIcon(iconPath), 432);
}
