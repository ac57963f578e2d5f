// Draws the app's icon, splash image and favicon: `npm run icons`.
import { chromium } from "@playwright/test";

import { colors } from "../src/theme/tokens.json";

import { launchOptions } from "./browser";

const crate = (x: number, y: number): string => `
  <rect x="${x}" y="${y}" width="26" height="24" rx="3" fill="${colors.canvas}"/>
  <rect x="${x + 9.5}" y="${y - 1}" width="7" height="10" rx="1.5" fill="${colors.accent}"/>`;

function picture(cornerRadius: number, scale: number): string {
  return `<svg viewBox="0 0 100 100" style="display:block">
    <rect width="100" height="100" rx="${cornerRadius}" fill="${colors.accent}"/>
    <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
      ${crate(37, 23)} ${crate(22.5, 50)} ${crate(51.5, 50)}
    </g>
  </svg>`;
}

const PICTURES: [name: string, size: number, svg: string][] = [
  ["icon", 1024, picture(0, 1.1)],
  // Android crops an adaptive icon to its middle two thirds.
  ["adaptive-icon", 1024, picture(0, 0.72)],
  ["splash", 512, picture(22, 1.1)],
  ["favicon", 96, picture(22, 1.3)],
];

async function main(): Promise<void> {
  const browser = await chromium.launch(launchOptions());
  for (const [name, size, svg] of PICTURES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<body style="margin:0">${svg}</body>`);
    await page.screenshot({ path: `src/assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void main();
