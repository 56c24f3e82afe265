// Draws the phone's icons and splash image from the web app's icon: npx tsx scripts/draw-icons.ts
import { readFileSync } from "node:fs";
import { chromium } from "@playwright/test";
import { findBrowser } from "../e2e/support/browser";
import { inRoot } from "./steps.js";

const candles = readFileSync(inRoot("apps/mobile/public/icon.svg"), "utf8")
  .match(/<path .*\/>/g)
  .join("");
/** Android keeps only the shape of these, and tints it. */
const silhouette = candles.replace(/fill="[^"]*"/g, 'fill="#FFFFFF"');
const GROUND = `<linearGradient id="ground" x2="0" y2="1">
    <stop stop-color="#1E2531"/><stop offset="1" stop-color="#0B0E14"/>
  </linearGradient><rect width="48" height="48" fill="url(#ground)"/>`;

const scaled = (shapes: string, scale: number) =>
  `<g transform="translate(24 24) scale(${scale}) translate(-24 -23.5)">${shapes}</g>`;

// A launcher may crop an adaptive icon to the circle of its middle 61%, and a splash image to 67%.
const PICTURES = {
  "assets/icon.png": { pixels: 1024, shapes: GROUND + scaled(candles, 0.92) },
  "assets/adaptive-background.png": { pixels: 432, shapes: GROUND },
  "assets/adaptive-foreground.png": { pixels: 432, shapes: scaled(candles, 0.6) },
  "assets/adaptive-monochrome.png": { pixels: 432, shapes: scaled(silhouette, 0.6) },
  "assets/notification.png": { pixels: 96, shapes: scaled(silhouette, 1.25) },
  "assets/splash.png": { pixels: 768, shapes: scaled(candles, 1) },
  "public/apple-touch-icon.png": { pixels: 180, shapes: GROUND + scaled(candles, 0.92) },
};

const browser = await chromium.launch({ executablePath: findBrowser() });
const page = await browser.newPage();
for (const [file, { pixels, shapes }] of Object.entries(PICTURES)) {
  await page.setViewportSize({ width: pixels, height: pixels });
  await page.setContent(`<body style="margin:0"><svg display="block" viewBox="0 0 48 48">${shapes}</svg>`);
  await page.screenshot({ path: inRoot(`apps/mobile/${file}`), omitBackground: true });
}
await browser.close();
