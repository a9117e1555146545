import { restoreBackup } from '../../../lib/backup/restoreBackup';
import { createEvent, setCardSuspended, undoReview } from '../../../lib/journal/actions';
import { isJournalEvent, isReviewLog } from '../../../lib/journal/entries';
import { resetProgress } from '../../../lib/journal/reset';
import { DEFAULT_SYNCED_SETTINGS, updateSettings } from '../../../lib/settings/settings';
import { getSignedInAccount } from '../../../lib/sync/syncState';
import { flushWrites, gradeCard } from '../../support/testStore';

const CARD_IDS = ['card-a', 'card-b', 'card-c', 'card-d'];

/** Two results do not fit one chunk, so short journals span several keys and a kill can fall between them. */
const EXAM_RESULT = { answers: 'x'.repeat(13_000) };

/** Actions that use no network, so they can also happen in the middle of a request. Each updates the model. */
export const USER_ACTIONS = [
    { weight: 12, run: gradeRandomCard },
    { weight: 2, run: undoRandomReview },
    { weight: 2, run: toggleSuspension },
    { weight: 2, run: finishExam },
    { weight: 3, run: editSetting },
    { weight: 1, run: changeTimeZone },
    { weight: 2, run: exportBackup },
    { weight: 2, run: restoreRandomBackup },
    { weight: 0.8, run: resetUnlessSignedOut },
];

export function gradeRandomCard(world, device) {
    const [cardId, grade] = [world.pickItem(CARD_IDS), world.pickItem([1, 2, 3, 4])];
    return recordAdditions(world, device, () => gradeCard(device.store, cardId, grade));
}

async function undoRandomReview(world, device) {
    const log = world.pickItem((await device.store.readEntries()).filter(isReviewLog));
    if (log) {
        await recordAdditions(world, device, () => undoReview(device.store, log.id));
    }
}

function toggleSuspension(world, device) {
    const [cardId, suspended] = [world.pickItem(CARD_IDS), world.random() < 0.5];
    return recordAdditions(world, device, () => setCardSuspended(device.store, cardId, suspended));
}

function finishExam(world, device) {
    const event = createEvent(device.store, 'simulated-exam', EXAM_RESULT);
    return recordAdditions(world, device, () => device.store.runWrite((writer) => writer.appendEntries([event])));
}

async function editSetting(world, device) {
    const [field, values] = world.pickItem([
        ['newPerDay', [0, 5, 20, 100]],
        ['desiredRetention', [0.8, 0.9, 0.97]],
        ['examDate', [null, '2027-06-01', '2027-09-15']],
    ]);
    const changes = { [field]: world.pickItem(values.filter((value) => value !== device.getSettings()[field])) };
    await updateSettings(device.store, changes);
    world.model.editSettings(device, changes);
}

function changeTimeZone(world, device) {
    device.utcOffsetMinutes = world.pickItem([-480, -300, 0, 60, 345, 780]);
}

async function exportBackup(world, device) {
    const entries = (await device.store.readEntries()).map(({ addedAt, syncStatus, ...entry }) => entry);
    const [logs, events] = [entries.filter(isReviewLog), entries.filter(isJournalEvent)];
    world.backupFiles.push({ logs, events, reports: [], settings: DEFAULT_SYNCED_SETTINGS });
}

async function restoreRandomBackup(world, device) {
    const backup = world.pickItem(world.backupFiles);
    if (backup) {
        const options = { includeSettings: false, onProgress: () => {} };
        await recordAdditions(world, device, () => restoreBackup(device.store, backup, options));
    }
}

/** A member's reset while signed out discards unsent entries by design, so it is a step of its own. */
async function resetUnlessSignedOut(world, device) {
    if (getSignedInAccount(device.store) || !world.model.isMember(device)) {
        await resetDevice(world, device);
    }
}

/** A reset counts once it has changed anything in storage, even if the app is killed before it ends. */
export async function resetDevice(world, device) {
    await flushWrites(device.store);
    const valuesBefore = new Map(device.storage.values);
    try {
        await resetProgress(device.store);
    } finally {
        const keys = [...valuesBefore.keys(), ...device.storage.values.keys()];
        if (!device.wasKilled || keys.some((key) => valuesBefore.get(key) !== device.storage.values.get(key))) {
            world.model.reset(device);
            world.model.editSettings(device, DEFAULT_SYNCED_SETTINGS);
        }
    }
}

/** Tells the model what `write` saved, also when a kill stopped it partway. */
async function recordAdditions(world, device, write) {
    const previousCount = (await device.store.readEntries()).length;
    try {
        await write();
    } finally {
        const entries = await device.store.readEntries();
        entries.slice(previousCount).forEach((entry) => world.model.addEntry(device, entry));
    }
}
