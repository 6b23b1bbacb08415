import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'react-redux';

import Button from '../../../../components/Button.jsx';
import PinGate from '../../../../components/safetyPin/PinGate.jsx';
import Notice from '../../../../components/states/Notice.jsx';
import { SPACE } from '../../../../constants/metrics.js';
import { evidenceHeldUntil } from '../../../../functions/shared/retention.js';
import { lagosMoment } from '../../../../functions/shared/time.js';
import { useNow } from '../../../../hooks/useNow.js';
import { platform } from '../../../../services/platform.js';
import { callOwner } from '../../../../services/server.js';
import { leaveQueue } from '../../services/evidenceQueue.js';

/** What the owner can do about an SOS that is over: stop its link, and delete it. */
export default function SosRemoval({ session, evidence }) {
    const store = useStore();
    const now = useNow();
    const [asking, setAsking] = useState(null);
    const { id, status, linkStopped } = session;
    const heldUntil = evidenceHeldUntil(session);
    // A link lasts no longer than the hold does.
    const isRecent = now < heldUntil && status !== 'cancelled';

    async function deleteNow(pin) {
        await callOwner('sos.delete', { id, pin });
        const unsent = evidence.filter((item) => item.onPhone);
        await Promise.all(unsent.map((item) => leaveQueue({ store, files: platform.files }, item, 'dropped')));
    }

    return (
        <View style={styles.actions}>
            {linkStopped && <Notice tone="neutral" icon="link-off" text="Its link has been stopped." />}
            {isRecent && !linkStopped && (
                <Button kind="plain" icon="link-off" title="Stop its link now" onPress={() => setAsking('stop')} />
            )}
            {isRecent && evidence.length > 0 ? (
                <Notice
                    tone="neutral"
                    icon="lock-clock"
                    title={`You can delete this SOS from ${lagosMoment(heldUntil, now)}`}
                    text="Photos and audio are kept for 24 hours, so that nobody can force you to destroy them."
                />
            ) : (
                <Button
                    kind="caution"
                    icon="trash-can-outline"
                    title="Delete this SOS"
                    onPress={() => setAsking('delete')}
                />
            )}
            <PinGate
                open={asking === 'stop'}
                icon="link-off"
                title="Stop its link?"
                text="Nobody will be able to open it and see where you were. You keep the SOS and its evidence."
                confirm="Stop the link"
                onConfirm={(pin) => callOwner('sos.stopLink', { id, pin })}
                onClose={() => setAsking(null)}
            />
            <PinGate
                open={asking === 'delete'}
                icon="trash-can-outline"
                title="Delete this SOS?"
                text="Its trail, photos and audio go for good, and its link stops working."
                confirm="Delete"
                onConfirm={deleteNow}
                onClose={() => setAsking(null)}
            />
        </View>
    );
}

const styles = StyleSheet.create({ actions: { gap: SPACE.md } });
