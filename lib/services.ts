import type { ContentSource } from './content/contentSource';
import type { FileService } from './files/fileService';
import type { StoreDependencies } from './journal/userStore';
import type { PurchaseService } from './purchase/purchaseService';
import type { NotificationService } from './reminders/notificationService';
import type { StorageLock } from './storage/keyValueStore';
import type { SyncServices } from './sync/syncService';
import type { RandomSource } from './util/random';

export type FontName = 'Inter_400Regular' | 'Inter_500Medium' | 'Inter_600SemiBold';

/** Everything the app needs from outside. An entry point builds these and hands them to `startApp`. */
export interface Services extends StoreDependencies {
    storageLock: StorageLock;
    random: RandomSource;
    content: ContentSource;
    notifications: NotificationService;
    files: FileService;
    /** Registers a font family under each FontName. */
    loadFonts(): Promise<void>;
    /** Absent in a build without a store adapter. */
    purchases?: PurchaseService;
    /** Absent in a build without a server address. */
    sync?: SyncServices;
}
