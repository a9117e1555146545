import type { Services } from '../../lib/services';
import { commonServices } from '../commonServices';
import { nativeFiles } from './files';
import { loadNativeFonts } from './fonts';
import { nativeNotifications } from './notifications';
import { nativeStorage, nativeStorageLock } from './storage';

export function createNativeServices(): Services {
    return {
        ...commonServices,
        storage: nativeStorage,
        storageLock: nativeStorageLock,
        notifications: nativeNotifications,
        files: nativeFiles,
        loadFonts: loadNativeFonts,
    };
}
