import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useToast } from '../../contexts/ToastContext';
import { useUserStore } from '../../contexts/UserStoreContext';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useSyncAction } from '../../hooks/useSyncAction';
import { useSyncClient } from '../../hooks/useSyncClient';
import { countUnsentReviews, isOwnedByAnotherAccount, type SignInGrant } from '../../lib/sync/account';
import { CODE_LENGTH, CODE_LIFETIME_MS } from '../../lib/sync/protocol/limits';
import { MINUTE_MS } from '../../lib/util/time';
import { returnToTab } from '../shell/navigation';
import { Button } from '../ui/Button';
import { Input } from '../ui/Input';
import { Panel } from '../ui/Panel';
import { Screen } from '../ui/Screen';
import { Text, textStyles } from '../ui/Text';
import { TitleBar } from '../ui/TitleBar';
import { FailureBanner } from './FailureBanner';
import { FAILURE_MESSAGES } from './failureMessages';
import { ResendCodeButton } from './ResendCodeButton';
import { SwitchAccountSheet, type AccountSwitch } from './SwitchAccountSheet';

interface CodeStepProps {
    email: string;
    onBack(): void;
}

export function CodeStep({ email, onBack }: CodeStepProps): ReactElement {
    const store = useUserStore();
    const client = useSyncClient();
    const showToast = useToast();
    const { isBusy, failure, runAction } = useSyncAction();
    const [text, setText] = useState('');
    const [submittedText, setSubmittedText] = useState<string | null>(null);
    const [accountSwitch, setAccountSwitch] = useState<AccountSwitch | null>(null);
    const code = client.parseCode(text);
    useHardwareBack(onBack);

    function submitCode(): void {
        setSubmittedText(text);
        if (code !== null) {
            void runAction(() => signInWithCode(code));
        }
    }

    async function signInWithCode(validCode: string): Promise<void> {
        const grant = await client.verifyCode(email, validCode);
        if (isOwnedByAnotherAccount(store, grant)) {
            setAccountSwitch({ grant, unsentReviewCount: await countUnsentReviews(store) });
        } else {
            await completeSignIn(grant);
        }
    }

    async function completeSignIn(grant: SignInGrant): Promise<void> {
        await client.signIn(grant);
        showToast('You are signed in, and sync is on.');
        returnToTab('/settings');
    }

    function getFieldError(): string | undefined {
        if (text !== submittedText) {
            return undefined;
        }
        if (code === null) {
            return `Enter the ${CODE_LENGTH} digits from the email.`;
        }
        return failure === 'invalid-code' ? FAILURE_MESSAGES[failure] : undefined;
    }

    return (
        <Screen header={<TitleBar title="Check your email" onDismiss={onBack} />}>
            <Panel>
                <Text variant="reading">
                    We sent a code to <Text variant="heading">{email}</Text>.
                </Text>
                <Input
                    label={`${CODE_LENGTH}-digit code`}
                    hint={`It works for ${CODE_LIFETIME_MS / MINUTE_MS} minutes. No email? Check spam.`}
                    error={getFieldError()}
                    value={text}
                    onChangeText={setText}
                    onSubmitEditing={submitCode}
                    inputMode="numeric"
                    enterKeyHint="done"
                    autoComplete="one-time-code"
                    autoFocus
                    style={styles.code}
                />
                <FailureBanner failure={failure === 'invalid-code' ? null : failure} />
                <Button label="Sign in" busy={isBusy} onPress={submitCode} />
            </Panel>
            <ResendCodeButton email={email} />
            {accountSwitch && <SwitchAccountSheet {...accountSwitch} onConfirm={completeSignIn} onCancel={onBack} />}
        </Screen>
    );
}

const styles = StyleSheet.create({
    code: { fontFamily: textStyles.title.fontFamily, fontSize: textStyles.title.fontSize, letterSpacing: 3 },
});
