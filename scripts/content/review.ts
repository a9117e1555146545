import { parseArgs } from 'node:util';
import { z } from 'zod';

import { loadSources } from './load/loadSources';
import { readTextFile } from './load/readTextFile';
import { formatProblem } from './problems';
import { formatKey, formatPrompt, formatPromptWithOptions } from './review/formatQuestions';
import { drawReviewQuestions, type ReviewQuestion } from './review/reviewQuestions';
import { formatScore, parseResponses, scoreResponses } from './review/scoreResponses';
import { runCommand } from './runCommand';
import { filterSources, resolveSelection } from './selection';
import { ACRONYM_CARDS_FILE, getCardsFile } from './sourcePaths';
import { listQuestions } from './sources';

const USAGE = `Usage: npm run content:review -- <command> <selection>

Commands:
  prompts               numbered prompts, without options
  options               the same prompts, with shuffled options
  score <answers file>  compares lines such as "12 B" with the key
  keys                  the id and answer of each number

Selection (repeat it unchanged for each command):
  --only <list>         objective ids, form ids, exercises or acronym-cards, separated by commas
  --sample <count>      a random sample of --only, or else of all cards
  --seed <integer>      chooses the sample and the order; the default is 1`;

const selectionSchema = z
    .object({
        only: z.string().optional(),
        sample: z.coerce.number().int().positive().optional(),
        seed: z.coerce.number().int().default(1),
    })
    .refine(({ only, sample }) => only !== undefined || sample !== undefined, '--only or --sample is required');

const FORMATTERS = new Map([
    ['prompts', formatPrompt],
    ['options', formatPromptWithOptions],
    ['keys', formatKey],
]);

function loadQuestions({ only, sample, seed }: z.output<typeof selectionSchema>): ReviewQuestion[] {
    const { sources, problems } = loadSources(process.cwd());
    const cardFiles = [...sources.objectives.map(({ id }) => getCardsFile(id)), ACRONYM_CARDS_FILE];
    const files = only === undefined ? new Set(cardFiles) : resolveSelection(only, sources);
    for (const problem of problems.filter(({ file }) => files.has(file))) {
        console.warn(`Warning: ${formatProblem(problem)}`);
    }
    return drawReviewQuestions(listQuestions(filterSources(sources, files)), seed, sample);
}

function printScore(questions: ReviewQuestion[], answersFile: string): number {
    const score = scoreResponses(questions, parseResponses(readTextFile(answersFile), questions.length));
    console.log(formatScore(score));
    return score.agreementCount === questions.length ? 0 : 1;
}

runCommand(() => {
    const { values, positionals } = parseArgs({
        options: { only: { type: 'string' }, sample: { type: 'string' }, seed: { type: 'string' } },
        allowPositionals: true,
    });
    const { data: selection, error } = selectionSchema.safeParse(values);
    if (error) {
        throw new Error(`${z.prettifyError(error)}\n\n${USAGE}`);
    }

    const [command, ...operands] = positionals;
    if (command === 'score' && operands.length === 1) {
        return printScore(loadQuestions(selection), operands[0]);
    }
    const formatQuestion = FORMATTERS.get(command);
    if (!formatQuestion || operands.length > 0) {
        throw new Error(USAGE);
    }
    console.log(loadQuestions(selection).map(formatQuestion).join('\n'));
    return 0;
});
