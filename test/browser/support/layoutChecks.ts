import { AxeBuilder } from '@axe-core/playwright';

const CONTROL_SELECTOR = 'button, input, textarea, [role="tab"], [role="radio"], [role="checkbox"], [role="switch"]';

export async function listAxeViolations(page) {
    const { violations } = await new AxeBuilder({ page }).analyze();
    return violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}

/** The open sheet, or else the whole page. */
async function getActiveRegion(page) {
    const sheet = page.getByRole('dialog');
    return (await sheet.count()) > 0 ? sheet : page.locator('body');
}

export async function listSmallTargets(page) {
    const controls = (await getActiveRegion(page)).locator(CONTROL_SELECTOR).filter({ visible: true });
    return controls.evaluateAll((elements) =>
        elements
            .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44)
            .map((element) => element.ariaLabel ?? element.textContent),
    );
}

/** Text and controls that extend past a side of the screen or of a box that clips them without scrolling. */
export async function listClippedElements(page) {
    const candidates = (await getActiveRegion(page)).locator(`${CONTROL_SELECTOR}, [dir]`).filter({ visible: true });
    return candidates.evaluateAll((elements) =>
        elements
            .filter((element) => {
                const box = element.getBoundingClientRect();
                for (let parent = element.parentElement; parent; parent = parent.parentElement) {
                    const { overflowX } = getComputedStyle(parent);
                    if (overflowX !== 'visible') {
                        const { left, right } = parent.getBoundingClientRect();
                        return overflowX === 'hidden' && (box.left < left - 1 || box.right > right + 1);
                    }
                }
                return false;
            })
            .map((element) => element.ariaLabel ?? element.textContent),
    );
}

/** Text and controls that can be hit inside the top or bottom inset. */
export function listElementsInInsets(page, insets) {
    return page.evaluate(
        ({ top, bottom, selector }) => {
            const hits = new Set();
            for (const y of [top - 2, innerHeight - bottom + 2]) {
                for (let x = 0; x < innerWidth; x += 10) {
                    hits.add(document.elementFromPoint(x, y)?.closest(selector));
                }
            }
            // A sheet's backdrop fills the screen, and its content scrolls beneath the home bar.
            return [...hits].filter((hit) => hit && !hit.closest('[aria-modal]')).map((hit) => hit.textContent);
        },
        { ...insets, selector: `${CONTROL_SELECTOR}, [dir="auto"]` },
    );
}
