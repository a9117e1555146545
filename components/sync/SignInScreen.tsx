import { useState, type ReactElement } from 'react';
import { useSignedInAccount } from '../../hooks/useSyncClient';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInScreen(): ReactElement {
    const account = useSignedInAccount();
    const [email, setEmail] = useState(account?.email ?? '');
    const [isCodeSent, setIsCodeSent] = useState(false);

    function openCodeStep(normalizedEmail: string): void {
        setEmail(normalizedEmail);
        setIsCodeSent(true);
    }

    return isCodeSent ? (
        <CodeStep email={email} onBack={() => setIsCodeSent(false)} />
    ) : (
        <EmailStep initialEmail={email} onCodeSent={openCodeStep} />
    );
}
