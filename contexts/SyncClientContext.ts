import { createContext } from 'react';
import type { SyncClient } from '../lib/sync/syncClient';
import type { LazyResource } from '../lib/util/lazyResource';

/** Null in a build without a sync server. */
export const SyncClientContext = createContext<LazyResource<SyncClient> | null>(null);
