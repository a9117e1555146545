import type { ChoiceItem, ExamItem, TableItem } from '../../../lib/content/examTypes';
import type { Card, ChoiceQuestion } from '../../../lib/content/types';
import { shuffleByKey } from '../shuffleByKey';
import type { CardSource, ChoiceSource, ItemSource, QuestionOfType } from '../sources';
import type { GlossaryIndex } from '../text/glossaryIndex';
import { listProseTexts } from '../text/sourceText';

function compileChoice(question: ChoiceSource, glossaryIndex: GlossaryIndex): ChoiceQuestion {
    const { id, prompt, exhibit, answer, explanation, wrong, source, senses } = question;
    const choices = shuffleByKey([{ option: answer, note: '' }, ...wrong], id);
    const options = choices.map(({ option }) => option);
    const wrongTexts = wrong.flatMap(({ option, note }) => [option, note]);
    const glossaryIndexes = glossaryIndex.findEntryIndexes([prompt, exhibit ?? '', answer, explanation], senses);
    return {
        prompt,
        exhibit,
        explanation,
        source,
        options,
        correctIndex: options.indexOf(answer),
        optionNotes: choices.map(({ note }) => note),
        glossaryIndexes,
        optionGlossaryIndexes: glossaryIndex
            .findEntryIndexes(wrongTexts, senses)
            .filter((index) => !glossaryIndexes.includes(index)),
    };
}

function compileTableRows({ id, rows }: QuestionOfType<'table'>): TableItem['rows'] {
    return rows.map(({ label, cells }, rowIndex) => ({
        label,
        cells: cells.map((cell, columnIndex) => {
            if (typeof cell === 'string') {
                return cell;
            }
            const options = shuffleByKey([cell.answer, ...cell.wrong], `${id}:${rowIndex}:${columnIndex}`);
            return { options, correctIndex: options.indexOf(cell.answer), note: cell.note };
        }),
    }));
}

export function compileCard(card: CardSource, glossaryIndex: GlossaryIndex): Card {
    return {
        id: card.id,
        objectiveId: card.objective,
        kind: card.kind,
        core: card.core,
        topic: card.topic,
        answer: card.answer,
        contentVersion: card.version,
        ...compileChoice(card, glossaryIndex),
    };
}

export function compileHandsOnItem(
    item: Exclude<ItemSource, ChoiceSource>,
    glossaryIndex: GlossaryIndex,
): Exclude<ExamItem, ChoiceItem> {
    const { id, objective, prompt, exhibit, explanation, source, senses } = item;
    const glossaryIndexes = glossaryIndex.findEntryIndexes([...listProseTexts(item), exhibit ?? ''], senses);
    const commonFields = { id, objectiveId: objective, prompt, exhibit, explanation, source, glossaryIndexes };

    switch (item.type) {
        case 'select':
            return { ...commonFields, type: 'select', options: shuffleByKey(item.options, id) };
        case 'match': {
            const { categories } = item;
            const entries = item.entries.map(({ text, category, note }) => ({
                text,
                categoryIndex: categories.indexOf(category),
                note,
            }));
            return { ...commonFields, type: 'match', categories, entries: shuffleByKey(entries, id) };
        }
        case 'order':
            return { ...commonFields, type: 'order', steps: item.steps };
        case 'table':
            return { ...commonFields, type: 'table', columns: item.columns, rows: compileTableRows(item) };
    }
}

export function compileItem(item: ItemSource, glossaryIndex: GlossaryIndex): ExamItem {
    if (item.type === 'choice') {
        return { id: item.id, objectiveId: item.objective, type: 'choice', ...compileChoice(item, glossaryIndex) };
    }
    return compileHandsOnItem(item, glossaryIndex);
}
