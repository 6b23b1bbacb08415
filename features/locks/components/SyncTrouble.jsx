import { useState } from 'react';
import { StyleSheet } from 'react-native';

import Button from '../../../components/Button.jsx';
import FieldProblem from '../../../components/FieldProblem.jsx';
import Notice from '../../../components/Notice.jsx';
import Text from '../../../components/Text.jsx';
import { SPACE } from '../../../constants/metrics.js';
import { useWrite } from '../../../hooks/useWrite.js';
import { changePin } from '../services/changePin.js';

function RetryButton({ password }) {
    const [problem, setProblem] = useState(null);
    const retry = useWrite(() => changePin('retry', password), setProblem);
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
        <Notice title={trouble.meaning} text={trouble.advice} style={style}>
            <Text variant="small" style={styles.cause}>
                {trouble.cause}
            </Text>
            {trouble.canRetry && <RetryButton password={password} />}
        </Notice>
    );
}

const styles = StyleSheet.create({ cause: { marginLeft: SPACE.gutter + SPACE.sm, marginTop: -SPACE.sm } });
