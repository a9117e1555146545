// The only target of a dynamic import that reaches zod. With a second one, the web export would move zod into
// a shared chunk that loads at start-up.
export { previewRestore, shareBackup } from './backup/backupActions';
export { createSyncClient } from './sync/syncClient';
