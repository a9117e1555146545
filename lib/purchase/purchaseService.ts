/** The one-time unlock. A store adapter implements this; the app's source holds none. */
export interface PurchaseService {
    /** The localized price. */
    getPrice(): Promise<string>;
    /** Rejects with an Error whose message is the store's reason, in words for the user. */
    buy(): Promise<'success' | 'cancelled'>;
    /** May show the store's sign-in prompt, so it runs only when the user asks. */
    restore(): Promise<boolean>;
    /** A silent check that notices a refund. Rejects when the store is unreachable. */
    isOwned(): Promise<boolean>;
}
