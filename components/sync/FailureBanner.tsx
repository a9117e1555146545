import type { ReactElement } from 'react';
import type { SyncFailure } from '../../lib/sync/syncError';
import { Banner } from '../ui/Banner';
import { FAILURE_MESSAGES } from './failureMessages';

interface FailureBannerProps {
    failure: SyncFailure | null;
}

export function FailureBanner({ failure }: FailureBannerProps): ReactElement | null {
    return failure && <Banner tone="negative" message={FAILURE_MESSAGES[failure]} />;
}
