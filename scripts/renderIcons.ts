import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { PALETTES } from '../constants/theme';
import { getChromiumLaunchOptions } from './chromium';

const IMAGE_DIRECTORY = 'assets/images';
const BRAND_COLOR = PALETTES.light.foreground.accent;

const ICONS = [
    { name: 'icon', size: 1024, markPercent: 86, background: BRAND_COLOR, cornerPercent: 0 },
    { name: 'splash-icon', size: 512, markPercent: 86, background: BRAND_COLOR, cornerPercent: 22 },
    { name: 'favicon', size: 96, markPercent: 92, background: BRAND_COLOR, cornerPercent: 22 },
    { name: 'adaptive-icon', size: 1024, markPercent: 60, background: 'none', cornerPercent: 0 },
    { name: 'notification-icon', size: 96, markPercent: 100, background: 'none', cornerPercent: 0 },
];

/** Renders every app icon from mark.svg. */
async function renderIcons(): Promise<void> {
    const mark = readFileSync(`${IMAGE_DIRECTORY}/mark.svg`, 'utf8');
    const browser = await chromium.launch(getChromiumLaunchOptions());
    for (const { name, size, markPercent, background, cornerPercent } of ICONS) {
        const page = await browser.newPage({ viewport: { width: size, height: size } });
        await page.setContent(`
            <style>
                div { position: fixed; inset: 0; display: grid; place-items: center;
                      background: ${background}; border-radius: ${cornerPercent}%; }
                svg { width: ${markPercent}%; }
            </style>
            <div>${mark}</div>`);
        await page.screenshot({ path: `${IMAGE_DIRECTORY}/${name}.png`, omitBackground: true });
    }
    await browser.close();
}

void renderIcons();
