import { readFile } from 'node:fs/promises';

/** Multiplies every font size, as the system's text size setting does on a phone. Call it before `launchApp`. */
export async function scaleText(page, factor) {
    await page.addInitScript((scale) => {
        const { insertRule } = CSSStyleSheet.prototype;
        CSSStyleSheet.prototype.insertRule = function (rule, index) {
            const scaledRule = rule.replace(
                /(font-size|line-height):([\d.]+)px/g,
                (_, name, size) => `${name}:${size * scale}px`,
            );
            return insertRule.call(this, scaledRule, index);
        };
    }, factor);
}

/** 'hidden' moves the app to the background, and 'visible' to the foreground. */
export async function setPageVisibility(page, visibilityState) {
    await page.evaluate((value) => {
        Object.defineProperties(document, {
            hidden: { value: value === 'hidden', configurable: true },
            visibilityState: { value, configurable: true },
        });
        document.dispatchEvent(new Event('visibilitychange'));
    }, visibilityState);
}

/** Returns an array that receives the URL of each later request. */
export function recordRequestUrls(page) {
    const urls = [];
    page.on('request', (request) => urls.push(request.url()));
    return urls;
}

/** Clicks `button` and returns the file's bytes. A browser downloads what a phone passes to the share sheet. */
export async function downloadFile(button) {
    const [download] = await Promise.all([button.page().waitForEvent('download'), button.click()]);
    return readFile(await download.path());
}
