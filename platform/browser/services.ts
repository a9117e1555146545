import type { Services } from '../../lib/services';
import { commonServices } from '../commonServices';
import { browserFiles } from './files';
import { loadBrowserFonts } from './fonts';
import { browserNotifications } from './notifications';
import { createBrowserStorage } from './storage';
import { browserStorageLock } from './storageLock';

export function createBrowserServices(): Services {
    return {
        ...commonServices,
        storage: createBrowserStorage(),
        storageLock: browserStorageLock,
        notifications: browserNotifications,
        files: browserFiles,
        loadFonts: loadBrowserFonts,
    };
}
