import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useSaveSettings } from '../../hooks/useSave';
import { DEFAULT_SYNCED_SETTINGS, type SyncedSettings } from '../../lib/settings/settings';
import { Button } from '../ui/Button';
import { layout } from '../ui/layout';
import { ProgressBar } from '../ui/ProgressBar';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { INTRO_PANEL_COUNT, IntroPanel } from './IntroPanel';
import { SetupForm } from './SetupForm';

/** Three panels that explain the app, then its three questions. */
export function OnboardingScreen(): ReactElement {
    const { notifications } = useServices();
    const saveSettings = useSaveSettings();
    const [stepIndex, setStepIndex] = useState(0);
    const [draft, setDraft] = useState<SyncedSettings>({ ...DEFAULT_SYNCED_SETTINGS, reminderEnabled: true });
    const isSetupStep = stepIndex === INTRO_PANEL_COUNT;
    const showPreviousStep = stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : undefined;
    useHardwareBack(showPreviousStep);

    async function finishOnboarding(): Promise<void> {
        const isSaved = await saveSettings({ ...draft, onboarded: true });
        if (isSaved && draft.reminderEnabled) {
            await notifications.requestPermission();
        }
    }

    const header = (
        <>
            <View style={layout.spreadRow}>
                {showPreviousStep ? (
                    <Button variant="text" label="Back" onPress={showPreviousStep} />
                ) : (
                    <Text variant="title" tone="accent">
                        Saltdeck
                    </Text>
                )}
                {!isSetupStep && <Button variant="text" label="Skip" onPress={() => setStepIndex(INTRO_PANEL_COUNT)} />}
            </View>
            <ProgressBar label="Setup progress" ratio={(stepIndex + 1) / (INTRO_PANEL_COUNT + 1)} />
        </>
    );
    const footer = (
        <Button
            label={isSetupStep ? 'Get started' : 'Next'}
            onPress={isSetupStep ? finishOnboarding : () => setStepIndex(stepIndex + 1)}
        />
    );
    return (
        <Screen header={header} footer={footer}>
            {isSetupStep ? (
                <SetupForm draft={draft} onChange={(changes) => setDraft((current) => ({ ...current, ...changes }))} />
            ) : (
                <IntroPanel panelIndex={stepIndex} />
            )}
        </Screen>
    );
}
