import { parseArgs } from 'node:util';

import { locateUndefinedAcronyms } from './checks/acronyms';
import { checkSources } from './checks/checkSources';
import { emitContent } from './emit/emitContent';
import { tabulateCardsByDomain, tabulateCardsByFile, tabulateItems, type FigureTable } from './figures';
import { loadSources } from './load/loadSources';
import { formatProblem, type Problem } from './problems';
import { runCommand } from './runCommand';
import { filterSources, resolveSelection } from './selection';
import { GLOSSARY_FILE } from './sourcePaths';
import type { Sources } from './sources';

const OUTPUT_DIRECTORY = 'assets/content';

function printTable(table: FigureTable): void {
    if (Object.keys(table).length > 0) {
        console.table(table);
    }
}

function printProblems(problems: Problem[]): void {
    const sortedProblems = problems.toSorted((first, second) => first.file.localeCompare(second.file, 'en'));
    console.error(sortedProblems.map(formatProblem).join('\n'));
    console.error(`Problems: ${problems.length}`);
}

function checkSelection(sources: Sources, problems: Problem[], selectors: string): number {
    const files = resolveSelection(selectors, sources);
    const selectedSources = filterSources(sources, files);
    printTable(tabulateCardsByFile(selectedSources));
    printTable(tabulateItems(selectedSources));

    const undefinedAcronyms = [...locateUndefinedAcronyms(selectedSources).keys()].sort();
    if (undefinedAcronyms.length > 0) {
        console.log(`The full build also needs these in ${GLOSSARY_FILE}: ${undefinedAcronyms.join(', ')}`);
    }

    const selectedProblems = problems.filter(({ file }) => files.has(file));
    if (selectedProblems.length > 0) {
        printProblems(selectedProblems);
        return 1;
    }
    console.log(`No problems in ${selectors}.`);
    return 0;
}

function buildContent(sources: Sources, problems: Problem[]): number {
    printTable(tabulateCardsByDomain(sources));
    printTable(tabulateItems(sources));
    const { glossary, primers, sheets } = sources;
    console.log(`Primers: ${primers.length}, sheets: ${sheets.length}, glossary entries: ${glossary.length}`);

    if (problems.length > 0) {
        printProblems(problems);
        return 1;
    }
    emitContent(sources, OUTPUT_DIRECTORY);
    console.log(`Wrote content version ${sources.contentVersion} to ${OUTPUT_DIRECTORY}.`);
    return 0;
}

runCommand(() => {
    const { only } = parseArgs({ options: { only: { type: 'string' } } }).values;
    const { sources, problems: loadProblems } = loadSources(process.cwd());
    const problems = [...loadProblems, ...checkSources(sources)];
    return only === undefined ? buildContent(sources, problems) : checkSelection(sources, problems, only);
});
