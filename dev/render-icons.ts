// `npm run render-icons`: draws every PNG in assets/images from assets/icon.svg and the palette.
import glyphMap from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { PALETTES } from '@/lib/theme';
import { resolveProjectPath } from '@/scripts/data/paths';
import { runCommand } from '@/scripts/run-command';
import { LAUNCH_OPTIONS } from '@/test/e2e/support/browser';

interface Drawing {
  name: string;
  /** In CSS pixels; the PNG is PIXEL_RATIO times larger. */
  width: number;
  height?: number;
  html: string;
}

const PIXEL_RATIO = 4;
const colors = PALETTES.dark;
const ICON_SVG = readFileSync(resolveProjectPath('assets/icon.svg'), 'utf8');

function declareFont(family: string, weight: number, modulePath: string): string {
  const data = readFileSync(require.resolve(modulePath), 'base64');
  return `@font-face { font-family: ${family}; font-weight: ${weight}; src: url(data:font/ttf;base64,${data}) }`;
}

const STYLE = `<style>
  ${declareFont('Lexend', 400, '@expo-google-fonts/lexend/400Regular/Lexend_400Regular.ttf')}
  ${declareFont('Lexend', 700, '@expo-google-fonts/lexend/700Bold/Lexend_700Bold.ttf')}
  ${declareFont('Ionicons', 400, '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf')}
  body { margin: 0; height: 100vh; display: grid; place-items: center; font: 13px Lexend, 'Noto Sans CJK JP'; color: #fff }
  svg { display: block }
  .fill { box-sizing: border-box; width: 100vw; height: 100vh; display: flex; overflow: hidden }
</style>`;

/** The mark without its square, `size` pixels wide including the icon's margin. */
function drawMark(size: number, bridgeColor = colors.white, sunColor = colors.sun): string {
  return ICON_SVG.replace(/<rect[^>]*>/, '')
    .replace('width="1024" height="1024"', `width="${size}" height="${size}" style="flex: none"`)
    .replaceAll('"#fff"', `"${bridgeColor}"`)
    .replaceAll(`"${colors.sun}"`, `"${sunColor}"`);
}

/** The mark with almost no margin, for a `size`-pixel square. */
function drawCroppedMark(size: number, sunColor = colors.sun): string {
  return drawMark(size, colors.white, sunColor).replace('viewBox="0 0 100 100"', 'viewBox="12 12 76 76"');
}

function drawIcon(name: string, background: string, mark: string): Drawing {
  return { name, width: 256, html: `<div class="fill" style="background: ${background}">${mark}</div>` };
}

function drawShortcut(
  id: string,
  glyph: keyof typeof glyphMap,
  tone: 'blue' | 'green' | 'cyan' | 'pink',
): Drawing {
  const style = `background: ${colors[`${tone}-soft`]}; color: ${colors[tone]}; font: 38px Ionicons`;
  return {
    name: `shortcut-${id}`,
    width: 108,
    html: `<div class="fill" style="${style}"><span style="margin: auto">&#${glyphMap[glyph]};</span></div>`,
  };
}

const SPLASH = `<div style="display: grid; justify-items: center; font-size: 15px">
  ${drawCroppedMark(136)}<b style="font-size: 36px; margin: 8px 0 4px">Tulay</b>タガログ語⇄日本語辞典</div>`;

const WIDGET_CARD = `<div class="fill" style="flex-direction: column; justify-content: space-between; padding: 14px 20px 20px;
  border-radius: 24px; background: radial-gradient(circle at 309px 29px, #ffffff1a 85px, #0000 85.5px),
  radial-gradient(circle at 11px 152px, #ffffff0f 55px, #0000 55.5px), ${colors.primary}">
  <b style="display: flex; align-items: center; justify-content: space-between; font-size: 12px">WORD OF THE DAY${drawCroppedMark(34)}</b>
  <b style="font-size: 36px">bayaníhan</b>
  <span><b style="font-size: 20px; margin-right: 12px">助け合い</b>たすけあい · tasukeai</span></div>`;

const WIDGET_ROW = `<div class="fill" style="align-items: center; gap: 12px; padding: 14px; border-radius: 24px; background: ${colors.background}">
  <div style="padding: 3px; border-radius: 12px; background: ${colors.primary}">${drawCroppedMark(38)}</div>
  <div><b style="font-size: 17px">bayaníhan</b><div style="color: ${colors.secondary}">助け合い · tasukeai</div></div></div>`;

const DRAWINGS: Drawing[] = [
  drawIcon('icon', colors.primary, drawMark(256)),
  drawIcon('icon-dark', colors.inset, drawMark(256, colors.blue)),
  drawIcon('icon-tinted', '#000', drawMark(256, colors.white, '#aaa')),
  // A launcher shows the middle two thirds of an adaptive icon.
  { name: 'adaptive-icon', width: 256, html: drawMark(170) },
  { name: 'themed-icon', width: 256, html: drawMark(170, colors.white, colors.white) },
  { name: 'notification-icon', width: 24, html: drawCroppedMark(24, colors.white) },
  { name: 'logo', width: 160, html: drawCroppedMark(160) },
  { name: 'widget-logo', width: 38, html: drawCroppedMark(38) },
  { name: 'splash', width: 260, html: SPLASH },
  { name: 'widget-card', width: 350, height: 152, html: WIDGET_CARD },
  { name: 'widget-row', width: 350, height: 72, html: WIDGET_ROW },
  drawShortcut('search', 'search', 'blue'),
  drawShortcut('translate', 'language', 'green'),
  drawShortcut('scan', 'camera', 'cyan'),
  drawShortcut('quiz', 'help-circle', 'pink'),
];

runCommand(async () => {
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  try {
    const page = await browser.newPage({ deviceScaleFactor: PIXEL_RATIO });
    for (const { name, width, height = width, html } of DRAWINGS) {
      await page.setViewportSize({ width, height });
      await page.setContent(`<!doctype html><html lang="ja">${STYLE}<body>${html}`);
      await page.screenshot({
        path: resolveProjectPath('assets/images', `${name}.png`),
        omitBackground: true,
      });
    }
  } finally {
    await browser.close();
  }
});
