import { createProblems, type Problem } from '../problems';
import { getCardsFile, getExercisesFile, TOPICS_FILE } from '../sourcePaths';
import { filterByDomain, listQuestions, type Sources } from '../sources';

function checkTopics({ cards, topicsByObjective }: Sources, objectiveId: string): Problem[] {
    const topics = topicsByObjective[objectiveId];
    if (!topics) {
        return [{ file: TOPICS_FILE, message: `objective ${objectiveId} has no topics` }];
    }
    const objectiveCards = cards.filter(({ objective }) => objective === objectiveId);
    const unknownTopics = objectiveCards
        .filter(({ topic }) => topic !== undefined && !topics.includes(topic))
        .flatMap((card) => createProblems(card, [`topic "${card.topic}" is not in objective ${objectiveId}`]));
    const uncoveredTopics = topics
        .filter((topic) => !objectiveCards.some((card) => card.topic === topic && card.kind !== 'acronym'))
        .map((topic) => ({ file: getCardsFile(objectiveId), message: `topic "${topic}" has no valid card` }));
    return [...unknownTopics, ...uncoveredTopics];
}

export function checkCoverage(sources: Sources): Problem[] {
    const objectiveIds = sources.objectives.map(({ id }) => id);
    const unknownObjectives = listQuestions(sources)
        .filter(({ objective }) => !objectiveIds.includes(objective))
        .flatMap((question) => createProblems(question, [`objective ${question.objective} does not exist`]));
    const domainsWithoutExercises = sources.domains
        .filter(({ id }) => filterByDomain(sources.exercises, id).length === 0)
        .map(({ id }) => ({ file: getExercisesFile(id), message: `domain ${id} has no valid exercise` }));
    return [
        ...unknownObjectives,
        ...objectiveIds.flatMap((id) => checkTopics(sources, id)),
        ...domainsWithoutExercises,
    ];
}
