import { getDomainObjectives } from '../../../lib/content/lookups';
import { bank } from '../../support/builtContent';
import { getButton, getHeading } from './appDriver';
import { expect } from './fixtures';

/** Scrolls through Domains, whose list renders only the rows near the viewport. */
export async function expectAllDomainsOpenAndNotStarted(page) {
    for (const domain of bank.domains) {
        const domainHeader = getHeading(page, `${domain.order} ${domain.title}`).locator('../..');
        await expect(domainHeader).toContainText('Not started');
        for (const { id, title } of getDomainObjectives(bank, domain.id)) {
            const row = getButton(page, `${id} ${title} Not started`);
            await row.scrollIntoViewIfNeeded();
            await expect(row).toBeInViewport();
        }
    }
}
