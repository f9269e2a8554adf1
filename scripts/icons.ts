/** Renders every icon of the web app and the phone apps from public/icon.svg. */
import { chromium } from "@playwright/test";
import { readFile } from "node:fs/promises";
import { findChromium } from "./chromium.js";

/** Styles for the drawing, whose one rectangle is its tile. */
const SHAPES = {
  tile: "",
  round: "rect { rx: 50% }",
  // The system cuts the corners itself.
  square: "rect { rx: 0 }",
  // Android shows the middle 72 of an adaptive icon's 108 dp, over a colour of its own.
  foreground: "rect { display: none } svg { scale: calc(72 / 108) }",
};

const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

type Icon = [path: string, sizePx: number, shape: keyof typeof SHAPES];

const icons: Icon[] = [
  ["public/icon-192.png", 192, "tile"],
  ["public/icon-512.png", 512, "tile"],
  ["public/icon-maskable-512.png", 512, "square"],
  ["public/apple-touch-icon.png", 180, "square"],
  ["ios/App/App/Assets.xcassets/AppIcon.appiconset/AppIcon-512@2x.png", 1024, "square"],
  ...Object.entries(ANDROID_DENSITIES).flatMap(([density, pxPerDp]): Icon[] => {
    const folder = `android/app/src/main/res/mipmap-${density}`;
    return [
      [`${folder}/ic_launcher.png`, 48 * pxPerDp, "tile"],
      [`${folder}/ic_launcher_round.png`, 48 * pxPerDp, "round"],
      [`${folder}/ic_launcher_foreground.png`, 108 * pxPerDp, "foreground"],
    ];
  }),
];

const drawing = await readFile("public/icon.svg", "utf8");
const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage();
for (const [path, sizePx, shape] of icons) {
  await page.setViewportSize({ width: sizePx, height: sizePx });
  await page.setContent(`<style>body { margin: 0 } svg { display: block } ${SHAPES[shape]}</style>${drawing}`);
  // The App Store refuses an icon that has an alpha channel.
  await page.screenshot({ path, omitBackground: shape !== "square" });
}
await browser.close();
