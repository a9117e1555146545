import { useSyncExternalStore, type ReactElement } from 'react';
import { Button } from '../components/ui/Button';
import { ButtonRow } from '../components/ui/ButtonRow';
import { Panel } from '../components/ui/Panel';
import { SegmentedPicker } from '../components/ui/SegmentedPicker';
import { Text } from '../components/ui/Text';
import { useToast } from '../contexts/ToastContext';
import { useUserStore } from '../contexts/UserStoreContext';
import { useCatalog } from '../hooks/useContent';
import { useIsPro } from '../hooks/useRecord';
import { formatTimestamp } from '../lib/format/dates';
import { formatCount } from '../lib/format/numbers';
import { getUnlockedCards } from '../lib/purchase/locks';
import { getStudyTime } from '../lib/scheduling/studyDay';
import { computeAddedAt } from '../lib/sync/syncState';
import { DAY_MS, MINUTE_MS } from '../lib/util/time';
import { devState } from './devState';
import { generateSampleHistory } from './sampleHistory';

const CLOCK_STEPS = { '+10 minutes': 10 * MINUTE_MS, '+1 day': DAY_MS, '+7 days': 7 * DAY_MS };
const SAMPLE_REVIEW_COUNTS = [500, 10_000];
const STORE_BEHAVIORS = [
    { value: 'succeed', label: 'Succeed' },
    { value: 'cancel', label: 'Cancel' },
    { value: 'refuse', label: 'Refuse' },
    { value: 'offline', label: 'Offline' },
] as const;

export function DevControls(): ReactElement {
    const { clockOffsetMs, storeBehavior, isOwned } = useSyncExternalStore(devState.subscribe, devState.getState);
    const store = useUserStore();
    const cards = getUnlockedCards(useCatalog(), useIsPro());
    const showToast = useToast();

    async function addSampleHistory(reviewCount: number): Promise<void> {
        const time = getStudyTime(store.clock);
        const logs = generateSampleHistory({ cards, reviewCount, time, seed: time.now });
        const addedAt = computeAddedAt(store);
        await store.runWrite((writer) => writer.appendEntries(logs.map((log) => ({ ...log, addedAt }))));
        showToast(`Added ${formatCount(reviewCount, 'review')}.`);
    }

    return (
        <>
            <Panel title="Clock" trailing={<Text tone="neutral">{formatTimestamp(store.clock.now())}</Text>}>
                <ButtonRow>
                    {Object.entries(CLOCK_STEPS).map(([label, stepMs]) => (
                        <Button
                            key={label}
                            variant="outlined"
                            label={label}
                            onPress={() => devState.updateState({ clockOffsetMs: clockOffsetMs + stepMs })}
                        />
                    ))}
                    <Button
                        variant="outlined"
                        label="Real time"
                        onPress={() => devState.updateState({ clockOffsetMs: 0 })}
                    />
                </ButtonRow>
            </Panel>
            <Panel title="Sample history">
                <ButtonRow>
                    {SAMPLE_REVIEW_COUNTS.map((count) => (
                        <Button
                            key={count}
                            variant="outlined"
                            label={formatCount(count, 'review')}
                            onPress={() => addSampleHistory(count)}
                        />
                    ))}
                </ButtonRow>
            </Panel>
            <Panel title="Store">
                <SegmentedPicker
                    label="Store behavior"
                    options={STORE_BEHAVIORS}
                    value={storeBehavior}
                    onChange={(value) => devState.updateState({ storeBehavior: value })}
                />
                <Button
                    variant="outlined"
                    label="Refund (seen at next launch)"
                    disabled={!isOwned}
                    onPress={() => devState.updateState({ isOwned: false })}
                />
            </Panel>
        </>
    );
}
