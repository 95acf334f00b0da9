import path from "node:path";
import { chromium } from "@playwright/test";
import playwrightConfig from "../../playwright.config";
import { ROOT_DIRECTORY } from "../stack/directories";

const ASSET_DIRECTORY = path.join(ROOT_DIRECTORY, "app/assets");

/** A ring with the tail of a speech bubble, two lines of a note, and two arcs of a ringing phone. */
const drawMark = (scale: number): string => `
  <g transform="translate(50 50) scale(${scale}) translate(-52 -48)" fill="none" stroke="#fff"
     stroke-width="6.5" stroke-linecap="round" stroke-linejoin="round">
    <path d="M46 30a24 24 0 1 1 0 48H22V54a24 24 0 0 1 24-24z" />
    <path d="M36 49h20M36 60h12" />
    <path d="M64 23.5a35 35 0 0 1 12.5 12.5" stroke-width="5" />
    <path d="M69.5 14a46 46 0 0 1 16.5 16.5" stroke-width="5" opacity="0.6" />
  </g>`;

const drawTile = (cornerRadius: number): string => `
  <linearGradient id="fill" x2="0" y2="1">
    <stop stop-color="#336bf5" /><stop offset="1" stop-color="#1749d1" />
  </linearGradient>
  <rect width="100" height="100" rx="${cornerRadius}" fill="url(#fill)" />`;

/** Android masks an adaptive icon to its central 61%, and tints the notification icon. */
const ICONS = [
  { fileName: "icon.png", size: 1024, content: drawTile(0) + drawMark(0.86) },
  { fileName: "splash-icon.png", size: 512, content: drawTile(23) + drawMark(0.86) },
  { fileName: "adaptive-icon.png", size: 1024, content: drawMark(0.6) },
  { fileName: "notification-icon.png", size: 96, content: drawMark(1.25) },
];

const browser = await chromium.launch(playwrightConfig.use?.launchOptions);
for (const { fileName, size, content } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<body style="margin:0"><svg viewBox="0 0 100 100" style="display:block">${content}</svg>`,
  );
  await page.screenshot({ path: path.join(ASSET_DIRECTORY, fileName), omitBackground: true });
}
await browser.close();
