import { describe, expect, it } from 'vitest';

import { createCard, createSources } from '../testing/fixtures';
import { checkVersions } from './versions';

describe('checkVersions', () => {
    it('rejects only a card that is newer than the bank', () => {
        const cards = [1, 2, 3].map((version) => createCard({ id: `version-${version}`, version }));
        expect(checkVersions(createSources({ contentVersion: 2, cards }))).toMatchObject([{ id: 'version-3' }]);
    });
});
