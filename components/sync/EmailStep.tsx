import EyeOff from 'lucide-react-native/icons/eye-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import { useState, type ReactElement } from 'react';
import { useSyncAction } from '../../hooks/useSyncAction';
import { useSyncClient } from '../../hooks/useSyncClient';
import { Button } from '../ui/Button';
import { Input } from '../ui/Input';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Screen } from '../ui/Screen';
import { TitleBar } from '../ui/TitleBar';
import { FailureBanner } from './FailureBanner';

interface EmailStepProps {
    initialEmail: string;
    onCodeSent(email: string): void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactElement {
    const client = useSyncClient();
    const { isBusy, failure, runAction } = useSyncAction();
    const [text, setText] = useState(initialEmail);
    const [wasSubmitted, setWasSubmitted] = useState(false);

    function submitEmail(): void {
        const email = client.parseEmail(text);
        setWasSubmitted(true);
        if (email !== null) {
            void runAction(async () => {
                await client.requestCode(email);
                onCodeSent(email);
            });
        }
    }

    // The form comes first, so that the keyboard covers neither the field nor its button.
    return (
        <Screen header={<TitleBar title="Sign in to sync" />}>
            <Panel>
                <Input
                    label="Email address"
                    placeholder="name@example.com"
                    hint="Use the same address on every device."
                    error={
                        wasSubmitted && !client.parseEmail(text) ? 'Enter an address like name@example.com.' : undefined
                    }
                    value={text}
                    onChangeText={setText}
                    onSubmitEditing={submitEmail}
                    inputMode="email"
                    enterKeyHint="send"
                    autoComplete="email"
                    autoCapitalize="none"
                    autoCorrect={false}
                />
                <FailureBanner failure={failure} />
                <Button label="Send code" busy={isBusy} onPress={submitEmail} />
            </Panel>
            <RowGroup heading="How sync works" footnote="Studying and buying never need an account.">
                <Row
                    icon={KeyRound}
                    title="No password"
                    detail="We email you a code. Your first sign-in creates your account."
                />
                <Row
                    icon={TabletSmartphone}
                    title="Every review counts"
                    detail="Reviews from all your devices are combined, including those made offline."
                />
                <Row
                    icon={EyeOff}
                    title="Your address stays private"
                    detail="Our server uses it to send the code and never stores it. Your progress and settings are kept under a one-way hash."
                />
            </RowGroup>
        </Screen>
    );
}
