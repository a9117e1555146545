import type { UserStore } from '../journal/userStore';
import type { Credentials } from './protocol/authMessages';
import type { PullResponse, PushRequest, PushResponse } from './protocol/syncMessages';

/** The backend's calls. Each rejects with a SyncError. The caller validates the responses. */
export interface SyncService {
    requestCode(email: string): Promise<void>;
    createToken(email: string, code: string): Promise<Credentials>;
    revokeToken(token: string): Promise<void>;
    deleteAccount(token: string): Promise<void>;
    pushLogs(token: string, request: PushRequest, signal?: AbortSignal): Promise<PushResponse>;
    pullLogs(token: string, since: string | null, signal?: AbortSignal): Promise<PullResponse>;
}

/** Keeps the bearer token apart from the app's other data. */
export interface TokenStore {
    readToken(): Promise<string | null>;
    saveToken(token: string): Promise<void>;
    deleteToken(): Promise<void>;
}

export interface NetworkMonitor {
    /** Calls `listener` when the device gains a connection. Returns the function that unsubscribes. */
    subscribeToReconnect(listener: () => void): () => void;
}

export interface SyncServices {
    service: SyncService;
    tokenStore: TokenStore;
    networkMonitor: NetworkMonitor;
}

export interface SyncDependencies extends Pick<SyncServices, 'service' | 'tokenStore'> {
    store: UserStore;
}
