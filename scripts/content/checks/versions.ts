import { createProblems, type Problem } from '../problems';
import { MANIFEST_FILE } from '../sourcePaths';
import type { Sources } from '../sources';

export function checkVersions({ cards, contentVersion }: Sources): Problem[] {
    return cards
        .filter(({ version }) => version > contentVersion)
        .flatMap((card) =>
            createProblems(card, [
                `version ${card.version} exceeds contentVersion ${contentVersion} of ${MANIFEST_FILE}`,
            ]),
        );
}
