import { useState } from 'react';
import { useDispatch } from 'react-redux';

import Button from '../../../components/Button.jsx';
import { FieldProblem } from '../../../components/fields/FieldParts.jsx';
import Notice from '../../../components/states/Notice.jsx';
import { useWrite } from '../../../hooks/useWrite.js';
import { changePin, freezeOrRevoke } from '../services/changePins.js';

function RetryButton({ password }) {
    const dispatch = useDispatch();
    const [problem, setProblem] = useState(null);
    const retry = useWrite(
        () =>
            password.unsent ? freezeOrRevoke(password.unsent.verb, [password], dispatch) : changePin('retry', password),
        setProblem,
    );
    return (
        <>
            <FieldProblem words={problem} />
            <Button kind="caution" size="small" title="Retry" busy={retry.busy} onPress={retry.run} />
        </>
    );
}

export default function SyncTrouble({ password, trouble, style }) {
    if (!trouble) return null;
    return (
        <Notice title={trouble.meaning} text={[trouble.cause, trouble.advice].filter(Boolean).join('\n')} style={style}>
            {trouble.canRetry && <RetryButton password={password} />}
        </Notice>
    );
}
