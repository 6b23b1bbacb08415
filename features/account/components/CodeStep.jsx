import { useState } from 'react';

import Button from '../../../components/Button.jsx';
import CodeEntry from '../../../components/CodeEntry.jsx';
import Notice from '../../../components/Notice.jsx';
import Text from '../../../components/Text.jsx';
import { SIGN_IN_CODE_DIGITS } from '../../../functions/shared/account.js';
import { displayPhone } from '../../../functions/shared/phone.js';
import { SECOND_MS, stopwatch } from '../../../functions/shared/time.js';
import { useNow } from '../../../hooks/useNow.js';
import { useWrite } from '../../../hooks/useWrite.js';
import { isPassing } from '../../../utils/problemWords.js';
import { requestCode, signInWithCode } from '../services/signIn.js';

export default function CodeStep({ attempt: { phone, resendAt, lockedUntil }, onAttempt }) {
    const now = useNow(SECOND_MS);
    const [problem, setProblem] = useState(null);
    const [lastCode, setLastCode] = useState(null);

    const resend = useWrite(
        async () => onAttempt(await requestCode(phone)),
        (words) => setProblem({ words }),
    );
    const verify = useWrite(
        (code) => signInWithCode(phone, code),
        (words, error) => {
            if (error.reason !== 'locked') return setProblem({ words, canRetry: isPassing(error) });
            const until = Date.now() + error.details.retryInMs;
            onAttempt({ phone, resendAt: until, lockedUntil: until });
        },
    );

    function submit(code) {
        setProblem(null);
        setLastCode(code);
        return verify.run(code);
    }

    const locked = lockedUntil > now;
    return (
        <>
            <Text variant="display" level={1}>
                {lockedUntil ? 'Too many wrong codes' : 'Enter your code'}
            </Text>
            {locked && (
                <Notice
                    icon="lock-clock"
                    title="Sign-in is locked for this number"
                    text={`Try again in ${stopwatch(lockedUntil - now)}.`}
                />
            )}
            {lockedUntil ? (
                <Notice text={problem?.words} />
            ) : (
                <>
                    <Text ink="inkSoft">
                        We texted it to <Text variant="strong">{displayPhone(phone)}</Text>.
                    </Text>
                    <CodeEntry
                        label="Sign-in code"
                        digits={SIGN_IN_CODE_DIGITS}
                        problem={problem?.words}
                        onComplete={submit}
                    />
                </>
            )}
            {verify.busy && <Button title="Checking" size="large" busy />}
            {problem?.canRetry && <Button title="Retry" size="large" onPress={() => submit(lastCode)} />}
            {resendAt <= now && (
                <Button kind="plain" size="large" title="Resend code" busy={resend.busy} onPress={resend.run} />
            )}
            {resendAt > now && !locked && (
                <Text ink="inkSoft" centred>
                    You can ask for another in {stopwatch(resendAt - now)}
                </Text>
            )}
            <Button kind="quiet" title="Use another number" onPress={() => onAttempt(null)} />
        </>
    );
}
