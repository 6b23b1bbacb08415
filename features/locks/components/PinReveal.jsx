import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'react-redux';

import SyncTrouble from './SyncTrouble.jsx';
import Button from '../../../components/Button.jsx';
import Card from '../../../components/Card.jsx';
import Sheet from '../../../components/overlays/Sheet.jsx';
import Notice from '../../../components/states/Notice.jsx';
import Status from '../../../components/states/Status.jsx';
import Text from '../../../components/Text.jsx';
import { SPACE } from '../../../constants/theme.js';
import { useCramped } from '../../../hooks/responsiveLayout.js';
import { useWrite } from '../../../hooks/useWrite.js';
import { platform } from '../../../services/platform.js';
import { usePasswordStatus } from '../hooks/usePasswordStatus.js';
import { forgetSeenPin } from '../services/unseenPins.js';
import { whenSentence } from '../utils/validity.js';

function Progress({ device, password }) {
    const { tone, words, trouble } = usePasswordStatus(device, password);
    const detail = {
        active: whenSentence(password, password.updatedAt),
        pendingSync: 'You can share it once the lock has it.',
    }[password.status];
    return (
        <>
            <View aria-live="polite" style={styles.status}>
                <Status tone={tone} words={words} />
                {detail && (
                    <Text variant="small" ink="inkSoft" centred>
                        {detail}
                    </Text>
                )}
            </View>
            <SyncTrouble password={password} trouble={trouble} />
        </>
    );
}

function ShareButton({ password, pin }) {
    const [problem, setProblem] = useState(null);
    const invitation = `Hello ${password.name}. Your door PIN is ${pin}. ${whenSentence(password, password.updatedAt)}`;
    const share = useWrite(() => platform.shareText(invitation), setProblem, { local: true });
    return (
        <>
            <Notice text={problem} />
            <Button title="Share" icon="share-variant-outline" onPress={share.run} />
        </>
    );
}

function captionFor(password) {
    if (password?.status === 'active') {
        return 'Share it or write it down now. After you tap Done, it cannot be shown again.';
    }
    if (password?.refusal) return 'The lock did not save these digits.';
    return 'You can leave. This phone keeps the digits, and shows them again when the lock has them.';
}

/**
 * Shows a new PIN. The phone forgets the digits only when Done is tapped after the lock has them, so a sheet that is
 * closed early or by accident loses nothing. `password` is missing for the moment before the server's copy arrives.
 */
export default function PinReveal({ device, password, pin, onClose }) {
    const store = useStore();
    const cramped = useCramped();
    const isOnTheLock = password?.status === 'active';

    function finish() {
        if (isOnTheLock) forgetSeenPin(store, password.digitsId);
        onClose();
    }

    const footer = (
        <>
            {isOnTheLock && <ShareButton password={password} pin={pin} />}
            <Button kind="plain" title="Done" onPress={finish} />
        </>
    );
    return (
        <Sheet open title={password ? `PIN for ${password.name}` : 'Guest PIN'} footer={footer} onClose={onClose}>
            <Card>
                <Text
                    variant="display"
                    centred
                    selectable
                    maxFontSizeMultiplier={1.2}
                    style={{ letterSpacing: cramped ? 1 : 6 }}
                >
                    {pin}
                </Text>
                <Text variant="small" ink="inkSoft" centred>
                    {captionFor(password)}
                </Text>
            </Card>
            {password && <Progress device={device} password={password} />}
        </Sheet>
    );
}

const styles = StyleSheet.create({
    status: { alignItems: 'center', gap: SPACE.xs },
});
