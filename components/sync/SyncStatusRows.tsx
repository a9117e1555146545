import { router } from 'expo-router';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import LogIn from 'lucide-react-native/icons/log-in';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useFocusedStore } from '../../hooks/useFocusedStore';
import { useOutboxCounts } from '../../hooks/useOutboxCounts';
import { useRecord } from '../../hooks/useRecord';
import { useSyncClient } from '../../hooks/useSyncClient';
import { SYNC_STATE_RECORD } from '../../lib/sync/syncState';
import { describeSyncDetail, getSyncPhase, listSyncWarnings, type SyncPhase } from '../../lib/sync/syncSummary';
import { Banner } from '../ui/Banner';
import { Divider } from '../ui/Divider';
import { LinkRow } from '../ui/LinkRow';
import { ProgressBar } from '../ui/ProgressBar';
import { Row, type RowProps } from '../ui/Row';
import { FAILURE_MESSAGES } from './failureMessages';

const PHASE_ROWS: Record<SyncPhase, RowProps> = {
    running: { icon: CloudUpload, title: 'Syncing…' },
    synced: { icon: CloudCheck, title: 'Up to date', tone: 'positive' },
    pending: { icon: CloudAlert, title: 'Sync pending', tone: 'caution' },
    'sign-in-required': { icon: CloudOff, title: 'Sync unavailable', tone: 'caution' },
};

/** The state of sync and its one action, while sync is on. */
export function SyncStatusRows(): ReactElement {
    const client = useSyncClient();
    const activity = useFocusedStore(client.activity.subscribe, client.activity.getState);
    const syncState = useRecord(SYNC_STATE_RECORD);
    const counts = useOutboxCounts();
    const phase = getSyncPhase(activity, syncState, counts);
    const { failure, progressRatio } = activity;
    const warnings = [...(failure ? [FAILURE_MESSAGES[failure]] : []), ...listSyncWarnings(syncState, counts)];
    return (
        <>
            <View accessible role="status">
                <Row {...PHASE_ROWS[phase]} detail={describeSyncDetail(syncState, counts)} />
            </View>
            {progressRatio !== null && (
                <View style={styles.inset}>
                    <ProgressBar label="Sync progress" ratio={progressRatio} />
                </View>
            )}
            {warnings.map((message) => (
                <View key={message} style={styles.inset}>
                    <Banner tone="caution" message={message} />
                </View>
            ))}
            <Divider />
            {phase === 'sign-in-required' ? (
                <LinkRow icon={LogIn} tone="accent" title="Sign in again" onPress={() => router.navigate('/sign-in')} />
            ) : (
                <LinkRow
                    icon={RefreshCw}
                    tone="accent"
                    title="Sync now"
                    trailingIcon={null}
                    onPress={client.requestSync}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    inset: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
});
