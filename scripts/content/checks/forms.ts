import { sumBy } from '../../../lib/util/math';
import { FREE_FORM_ITEM_COUNT, getOpeningExerciseCount } from '../formLayout';
import { createProblems, type Problem } from '../problems';
import { filterByDomain, type FormSource, type ItemSource, type Sources } from '../sources';

const EXERCISE_TYPES = ['match', 'order', 'table', 'select'];
const MIN_CHOOSE_TWO_COUNT = 4;
const MAX_CHOOSE_TWO_COUNT = 6;

function isChooseTwo(item: ItemSource): boolean {
    return item.type === 'select' && item.options.filter(({ correct }) => correct).length === 2;
}

/** "a-" for form-a and "s-" for sample. */
function getItemIdPrefix(form: FormSource): string {
    return `${form.id.replace(/^form-/, '').charAt(0)}-`;
}

/** A paid form draws on all domains by weight, and a free form only on the free ones. */
function findCountFaults(form: FormSource, { domains, exam }: Sources): string[] {
    const expectedTotal = form.free ? FREE_FORM_ITEM_COUNT : exam.questionCount;
    const eligibleDomains = domains.filter((domain) => domain.free || !form.free);
    const totalWeight = sumBy(eligibleDomains, ({ weight }) => weight);

    const faults =
        form.items.length === expectedTotal ? [] : [`has ${form.items.length} valid items; expected ${expectedTotal}`];
    for (const domain of domains) {
        const expectedCount = eligibleDomains.includes(domain)
            ? Math.round((expectedTotal * domain.weight) / totalWeight)
            : 0;
        const itemCount = filterByDomain(form.items, domain.id).length;
        if (itemCount !== expectedCount) {
            faults.push(`has ${itemCount} valid items from domain ${domain.id}; expected ${expectedCount}`);
        }
    }
    return faults;
}

function findTypeMixFaults(form: FormSource): string[] {
    if (form.free) {
        return [];
    }
    const exerciseCount = getOpeningExerciseCount(form);
    const exercises = form.items.slice(0, exerciseCount);
    const missingTypes = EXERCISE_TYPES.filter((type) => !exercises.some((item) => item.type === type));
    const faults = missingTypes.map((type) => `the first ${exerciseCount} items include no ${type} exercise`);

    const chooseTwoCount = form.items.slice(exerciseCount).filter(isChooseTwo).length;
    if (chooseTwoCount < MIN_CHOOSE_TWO_COUNT || chooseTwoCount > MAX_CHOOSE_TWO_COUNT) {
        faults.push(
            `has ${chooseTwoCount} "choose two" items after the exercises; ` +
                `expected ${MIN_CHOOSE_TWO_COUNT} to ${MAX_CHOOSE_TWO_COUNT}`,
        );
    }
    return faults;
}

function findItemFaults(form: FormSource, item: ItemSource, index: number): string[] {
    const exerciseCount = getOpeningExerciseCount(form);
    const idPrefix = getItemIdPrefix(form);
    const faults: string[] = [];
    if (index < exerciseCount && item.type === 'choice') {
        faults.push(`the first ${exerciseCount} items must be exercises`);
    }
    if (index >= exerciseCount && item.type !== 'choice' && !isChooseTwo(item)) {
        faults.push(`an item after the first ${exerciseCount} must be a choice or "choose two" item`);
    }
    if (!item.id.startsWith(idPrefix)) {
        faults.push(`id must start with "${idPrefix}"`);
    }
    return faults;
}

export function checkForms(sources: Sources): Problem[] {
    return sources.forms.flatMap((form) => [
        ...createProblems({ file: form.file }, [...findCountFaults(form, sources), ...findTypeMixFaults(form)]),
        ...form.items.flatMap((item, index) => createProblems(item, findItemFaults(form, item, index))),
    ]);
}
