import { sumBy } from '../../lib/util/math';
import { listChoiceOptions, type ChoiceSource, type QuestionSource } from './sources';
import { extractKeywords } from './text/words';

/** A strategy that needs no knowledge of the subject: it picks the option that it rates highest. */
interface Guesser {
    name: string;
    rateOption(option: string, otherOptions: string[], prompt: string): number;
}

export interface GuesserScore {
    name: string;
    /** The expected share of correct guesses, rounded to one decimal. Chance is 25. */
    percent: number;
}

function countSharedKeywords(text: string, otherText: string): number {
    const otherKeywords = extractKeywords(otherText);
    return [...extractKeywords(text)].filter((keyword) => otherKeywords.has(keyword)).length;
}

const GUESSERS: Guesser[] = [
    { name: 'longest', rateOption: (option) => option.length },
    { name: 'shortest', rateOption: (option) => -option.length },
    { name: 'prompt words', rateOption: (option, _otherOptions, prompt) => countSharedKeywords(option, prompt) },
    { name: 'option words', rateOption: (option, otherOptions) => countSharedKeywords(option, otherOptions.join(' ')) },
];

function getSuccessProbability(guesser: Guesser, question: ChoiceSource): number {
    const options = listChoiceOptions(question);
    const ratings = options.map((option, index) =>
        guesser.rateOption(option, options.toSpliced(index, 1), question.prompt),
    );
    const [answerRating] = ratings;
    if (answerRating < Math.max(...ratings)) {
        return 0;
    }
    return 1 / ratings.filter((rating) => rating === answerRating).length;
}

/** Plays every guesser on the single-answer questions. Returns no scores if there are none. */
export function scoreGuessers(questions: QuestionSource[]): GuesserScore[] {
    const choices = questions.filter((question) => question.type === 'choice');
    if (choices.length === 0) {
        return [];
    }
    return GUESSERS.map((guesser) => {
        const expectedCorrect = sumBy(choices, (question) => getSuccessProbability(guesser, question));
        return { name: guesser.name, percent: Math.round((1000 * expectedCorrect) / choices.length) / 10 };
    });
}
