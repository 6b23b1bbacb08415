import { useState } from 'react';

import Button from '../../../components/Button.jsx';
import CodeEntry from '../../../components/fields/CodeEntry.jsx';
import Notice from '../../../components/states/Notice.jsx';
import Text from '../../../components/Text.jsx';
import { SIGN_IN_CODE_DIGITS } from '../../../functions/shared/account.js';
import { displayPhone } from '../../../functions/shared/phone.js';
import { SECOND_MS, waitInWords } from '../../../functions/shared/time.js';
import { useNow } from '../../../hooks/useNow.js';
import { useWrite } from '../../../hooks/useWrite.js';
import { phoneNow } from '../../../services/clock.js';
import { isRetryable } from '../../../utils/problemWords.js';
import { requestCode, signInWithCode } from '../services/signIn.js';

function Step({ title, onAttempt, children }) {
    return (
        <>
            <Text variant="display" level={1}>
                {title}
            </Text>
            {children}
            <Button kind="quiet" title="Use another number" onPress={() => onAttempt(null)} />
        </>
    );
}

export default function CodeStep({ attempt: { phone, outcome, resendAt, lockedUntil }, onAttempt }) {
    const now = useNow(SECOND_MS, phoneNow);
    const [problem, setProblem] = useState(null);
    const [lastCode, setLastCode] = useState(null);

    const resend = useWrite(
        async () => onAttempt(await requestCode(phone)),
        (words) => setProblem({ words }),
    );
    const verify = useWrite(
        (code) => signInWithCode(phone, code),
        (words, error) => {
            if (error.reason !== 'locked') return setProblem({ words, canRetry: isRetryable(error) });
            const until = phoneNow() + error.details.retryInMs;
            onAttempt({ phone, resendAt: until, lockedUntil: until });
        },
    );

    function submit(code) {
        setProblem(null);
        setLastCode(code);
        return verify.run(code);
    }

    const resendButton = { title: 'Resend code', size: 'large', busy: resend.busy, onPress: resend.run };
    const number = <Text variant="strong">{displayPhone(phone).replaceAll(' ', '\u00a0')}</Text>;

    if (lockedUntil > now) {
        const wait = `Try again in ${waitInWords(lockedUntil - now)}.`;
        return (
            <Step title="Too many wrong codes" onAttempt={onAttempt}>
                <Notice icon="lock-clock" title="Sign-in is locked for this number" text={wait} />
            </Step>
        );
    }
    if (lockedUntil) {
        return (
            <Step title="You can try again" onAttempt={onAttempt}>
                <Text ink="inkSoft">The old code no longer works. We will text a new one to {number}.</Text>
                <Notice text={problem?.words} />
                <Button {...resendButton} />
            </Step>
        );
    }
    return (
        <Step title="Enter your code" onAttempt={onAttempt}>
            {outcome === 'unknown' ? (
                <Text ink="inkSoft">
                    Texts are slow just now. If no code reaches {number} within a minute or two, ask for another.
                </Text>
            ) : (
                <Text ink="inkSoft">We texted it to {number}.</Text>
            )}
            <CodeEntry label="Sign-in code" digits={SIGN_IN_CODE_DIGITS} problem={problem?.words} onComplete={submit} />
            {verify.busy && <Button title="Checking" size="large" busy />}
            {problem?.canRetry && <Button title="Retry" size="large" onPress={() => submit(lastCode)} />}
            {resendAt > now ? (
                <Text ink="inkSoft" centred>
                    You can ask for a new code in {waitInWords(resendAt - now)}
                </Text>
            ) : (
                <Button kind="plain" {...resendButton} />
            )}
        </Step>
    );
}
