/**
 * What the devices should hold, from the true order of the user's actions alone. It reads no clock, `addedAt`,
 * `resetAt` or message, and calls none of the sync code.
 *
 * A device is a member once its data belongs to the account. A member's additions belong to the account at once, and
 * its reset empties the account. Any other device keeps a separate set, which joins the account with it.
 */
export function createReferenceModel(devices) {
    const members = new Set();
    const localIds = new Map(devices.map((device) => [device, new Set()]));
    const accountIds = new Set();
    const entriesById = new Map();
    /** Per device: what it added since the last reset, and what its own reset removed and nobody has added again. */
    const requiredIds = new Map(devices.map((device) => [device, new Set()]));
    const forbiddenIds = new Map(devices.map((device) => [device, new Set()]));
    let latestSettingsEdit = {};

    function addToAccount(id) {
        accountIds.add(id);
        forbiddenIds.forEach((ids) => ids.delete(id));
    }

    return {
        isMember: (device) => members.has(device),
        getRequiredIds: (device) => requiredIds.get(device),
        getForbiddenIds: (device) => forbiddenIds.get(device),
        getAccountEntries: () => [...accountIds].map((id) => entriesById.get(id)),
        getLatestSettingsEdit: () => latestSettingsEdit,

        addEntry: (device, entry) => {
            entriesById.set(entry.id, entry);
            requiredIds.get(device).add(entry.id);
            forbiddenIds.get(device).delete(entry.id);
            if (members.has(device)) {
                addToAccount(entry.id);
            } else {
                localIds.get(device).add(entry.id);
            }
        },
        editSettings: (device, changes) => {
            if (members.has(device)) {
                latestSettingsEdit = changes;
            }
        },
        reset: (device) => {
            forbiddenIds.set(device, new Set(entriesById.keys()));
            if (members.has(device)) {
                accountIds.clear();
                members.forEach((member) => requiredIds.get(member).clear());
            } else {
                localIds.get(device).clear();
                requiredIds.get(device).clear();
            }
        },
        joinAccount: (device) => {
            members.add(device);
            localIds.get(device).forEach(addToAccount);
            localIds.get(device).clear();
            forbiddenIds.get(device).clear();
        },
        /** `device` must be fully synced. */
        leaveAccount: (device) => {
            members.delete(device);
            localIds.set(device, new Set(accountIds));
        },
        clearAccount: () => {
            accountIds.clear();
            latestSettingsEdit = {};
        },
    };
}
