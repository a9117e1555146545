import type { Problem } from '../problems';
import type { Sources } from '../sources';
import { checkAcronyms } from './acronyms';
import { checkAddresses } from './addresses';
import { checkCoverage } from './coverage';
import { checkDuplicates } from './duplicates';
import { checkExercises } from './exercises';
import { checkForms } from './forms';
import { checkGuessability } from './guessability';
import { checkGuides } from './guides';
import { checkOptions } from './options';
import { checkVersions } from './versions';
import { checkWording } from './wording';

const CHECKS = [
    checkOptions,
    checkWording,
    checkAddresses,
    checkVersions,
    checkDuplicates,
    checkAcronyms,
    checkCoverage,
    checkGuides,
    checkExercises,
    checkForms,
    checkGuessability,
];

/** Runs every check that the schemas cannot express. */
export function checkSources(sources: Sources): Problem[] {
    return CHECKS.flatMap((runCheck) => runCheck(sources));
}
