// Renders the launcher icons of both platforms from assets/icon.svg.
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { launchChromium } from './chromium.mjs';

const fromRoot = path => fileURLToPath(new URL(`../${path}`, import.meta.url));

// Launchers show the middle 72 dp of an adaptive layer, as the SVG's viewBox does.
const ADAPTIVE_LAYER = { dp: 108, viewBox: '0 0 108 108' };
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const ANDROID_IMAGES = {
  ic_launcher: { dp: 48, css: 'svg { clip-path: inset(4% round 18%) }' },
  ic_launcher_round: { dp: 48, css: 'svg { clip-path: circle(46%) }' },
  ic_launcher_background: { ...ADAPTIVE_LAYER, css: '#mark { display: none }' },
  ic_launcher_foreground: {
    ...ADAPTIVE_LAYER,
    css: '#background { display: none }',
  },
};

const androidIcons = Object.entries(DENSITIES).flatMap(([density, scale]) =>
  Object.entries(ANDROID_IMAGES).map(([name, { dp, ...look }]) => ({
    ...look,
    path: `android/app/src/main/res/mipmap-${density}/${name}.png`,
    pixels: dp * scale,
  })),
);

// Xcode derives the smaller sizes. The App Store refuses an alpha channel.
const iosIcon = {
  path: 'ios/EvCostTracker/Images.xcassets/AppIcon.appiconset/AppIcon.png',
  pixels: 1024,
  opaque: true,
};

async function render(page, svg, { path, pixels, viewBox, css = '', opaque }) {
  const framed = viewBox
    ? svg.replace(/viewBox="[^"]*"/, `viewBox="${viewBox}"`)
    : svg;
  await page.setViewportSize({ width: pixels, height: pixels });
  await page.setContent(
    `<style>body { margin: 0 } svg { display: block } ${css}</style>${framed}`,
  );
  await page.screenshot({ path: fromRoot(path), omitBackground: !opaque });
  console.log(path);
}

const svg = await readFile(fromRoot('assets/icon.svg'), 'utf8');
const browser = await launchChromium();
try {
  const page = await browser.newPage();
  for (const icon of [iosIcon, ...androidIcons]) {
    await render(page, svg, icon);
  }
} finally {
  await browser.close();
}
