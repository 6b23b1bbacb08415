import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import SyncTrouble from './SyncTrouble.jsx';
import Button from '../../../components/Button.jsx';
import Card from '../../../components/Card.jsx';
import Sheet from '../../../components/overlays/Sheet.jsx';
import Notice from '../../../components/states/Notice.jsx';
import Status from '../../../components/states/Status.jsx';
import Text from '../../../components/Text.jsx';
import { SPACE } from '../../../constants/metrics.js';
import { useWrite } from '../../../hooks/useWrite.js';
import { platform } from '../../../services/platform.js';
import { usePasswordStatus } from '../hooks/usePasswordStatus.js';
import { validityWords } from '../utils/validity.js';

function Progress({ device, password, pin }) {
    const { tone, words, trouble } = usePasswordStatus(device, password);
    const [problem, setProblem] = useState(null);
    const validity = `${validityWords(password)}, Lagos time`;
    const invitation = `Hello ${password.name}. Your door PIN is ${pin}. It works from ${validity}.`;
    const share = useWrite(() => platform.shareText(invitation), setProblem, { local: true });
    return (
        <>
            <View aria-live="polite" style={styles.status}>
                <Status tone={tone} words={words} />
                {!trouble && (
                    <Text variant="small" ink="inkSoft" centred>
                        {password.status === 'active' ? validity : 'You can share it once the lock has it.'}
                    </Text>
                )}
            </View>
            <SyncTrouble password={password} trouble={trouble} />
            <Notice text={problem} />
            {password.status === 'active' && <Button title="Share" icon="share-variant-outline" onPress={share.run} />}
        </>
    );
}

/** The one showing of a new PIN. `password` is missing for the moment before the server's copy arrives. */
export default function PinReveal({ device, password, pin, onClose }) {
    return (
        <Sheet open title={password ? `PIN for ${password.name}` : 'Guest PIN'} onClose={onClose}>
            <Card>
                <Text variant="display" centred selectable maxFontSizeMultiplier={1.2} style={styles.digits}>
                    {pin}
                </Text>
                <Text variant="small" ink="inkSoft" centred>
                    You will see it only once.
                </Text>
            </Card>
            {password && <Progress device={device} password={password} pin={pin} />}
            <Button kind="plain" title="Done" onPress={onClose} />
        </Sheet>
    );
}

const styles = StyleSheet.create({
    digits: { letterSpacing: 6, marginTop: SPACE.sm },
    status: { alignItems: 'center', gap: SPACE.xs },
});
