import type { ReactElement } from 'react';
import { Panel } from '../ui/Panel';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { TitleBar } from '../ui/TitleBar';

/** docs/privacy.md gives the same facts in technical terms. */
const SECTIONS = [
    {
        title: 'No tracking',
        body: 'Saltdeck has no analytics, no ads and no third-party tracking. You can study and buy without an account.',
    },
    {
        title: 'On your device',
        body: 'Your reviews, exam results, settings and card reports are stored on this device. Saltdeck sends none of them anywhere unless you turn on sync or share a file. Reminders are made on the device too.',
    },
    {
        title: 'If you turn on sync',
        body: 'The sync server keeps your reviews, starred and suspended cards, exam and exercise results, and study settings, only to pass them to your other devices. It uses your email address to send a sign-in code, and stores a scrambled form of it, never the address itself.',
    },
    {
        title: 'Purchases',
        body: 'Your app store takes the payment. Saltdeck learns only whether you own the unlock, and keeps that on this device.',
    },
    {
        title: 'Backups and reports',
        body: 'A backup or a card report goes only where you send it. A backup is not encrypted, so anyone who has the file can read your study history.',
    },
    {
        title: 'Deleting your data',
        body: 'Reset progress, in Settings, erases your study data. Deleting your sync account, also in Settings, erases everything that the server holds for it.',
    },
];

export function PrivacyScreen(): ReactElement {
    return (
        <Screen header={<TitleBar title="Privacy" />}>
            {SECTIONS.map(({ title, body }) => (
                <Panel key={title} title={title}>
                    <Text tone="neutral">{body}</Text>
                </Panel>
            ))}
        </Screen>
    );
}
