import { useLocalSearchParams } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'react-redux';

import Button from '../../../../components/Button.jsx';
import Card from '../../../../components/Card.jsx';
import Row from '../../../../components/rows/Row.jsx';
import PinGate from '../../../../components/safetyPin/PinGate.jsx';
import Screen from '../../../../components/screen/Screen.jsx';
import Section from '../../../../components/Section.jsx';
import EmptyState from '../../../../components/states/EmptyState.jsx';
import Notice from '../../../../components/states/Notice.jsx';
import Status from '../../../../components/states/Status.jsx';
import Text from '../../../../components/Text.jsx';
import { SPACE } from '../../../../constants/theme.js';
import { evidenceHeldUntil } from '../../../../functions/shared/retention.js';
import { lastFixOf } from '../../../../functions/shared/sos.js';
import { formatLagos, lagosMoment } from '../../../../functions/shared/time.js';
import { useNow } from '../../../../hooks/useNow.js';
import { useWrite } from '../../../../hooks/useWrite.js';
import { platform } from '../../../../services/platform.js';
import { callOwner } from '../../../../services/server.js';
import { useEvidence, useSosRecord } from '../../hooks/useSosRecord.js';
import { discardCopies, shareTrail } from '../../services/evidenceFiles.js';
import { leaveQueue } from '../../services/evidenceQueue.js';
import { DELETIONS, outcomeWords } from '../../utils/words.js';
import ContactsNotified from '../ContactsNotified.jsx';
import RecordStatus from '../RecordStatus.jsx';
import SosMap from '../SosMap.jsx';
import EvidenceSheet, { evidenceTitle } from './EvidenceSheet.jsx';

/** What the owner can do about an SOS that is over: stop its link, and delete it. */
function SosRemoval({ session, evidence }) {
    const store = useStore();
    const now = useNow();
    const [asking, setAsking] = useState(null);
    const { id, status, linkStopped } = session;
    const heldUntil = evidenceHeldUntil(session);
    // The link expires by the time that the evidence may be deleted, so one check serves for both.
    const isRecent = now < heldUntil && status !== 'cancelled';

    async function deleteNow(pin) {
        await callOwner('sos.delete', { id, pin });
        const unsent = evidence.filter((item) => item.onPhone);
        await Promise.all(unsent.map((item) => leaveQueue({ store, files: platform.files }, item, 'dropped')));
    }

    return (
        <View style={styles.actions}>
            {linkStopped && (
                <Notice tone="neutral" icon="link-off" text="The link has been stopped, so nobody can open it." />
            )}
            {isRecent && !linkStopped && (
                <Button kind="plain" icon="link-off" title="Stop the link now" onPress={() => setAsking('stop')} />
            )}
            {isRecent && evidence.length > 0 ? (
                <Notice
                    tone="neutral"
                    icon="lock-clock"
                    title={`You can delete this SOS from ${lagosMoment(heldUntil, now)}`}
                    text="Photos and audio cannot be deleted for the first 24 hours, so that nobody can force you to destroy them."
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
                title="Stop the link to this SOS?"
                text="Nobody will be able to open it and see where you were. You keep the SOS and its evidence."
                confirm="Stop the link"
                onConfirm={(pin) => callOwner('sos.stopLink', { id, pin })}
                onClose={() => setAsking(null)}
            />
            <PinGate
                open={asking === 'delete'}
                icon="trash-can-outline"
                title="Delete this SOS?"
                text="Its trail, photos and audio will be deleted for good, and its link will stop working."
                confirm="Delete"
                onConfirm={deleteNow}
                onClose={() => setAsking(null)}
            />
        </View>
    );
}

function PastSosSummary({ session, trail, evidence }) {
    const fix = useMemo(() => lastFixOf(session), [session]);
    const sharing = useWrite(() => shareTrail(session, trail), undefined, { local: true });
    if (session.status === 'cancelled') {
        const text = 'No text or location was sent.';
        return <EmptyState icon="close" tone="neutral" title="Cancelled in the countdown" text={text} />;
    }

    // The oldest evidence goes before the rest does.
    const deleteAt = evidence.reduce((first, item) => Math.min(first, item.deleteAt), session.deleteAt ?? Infinity);
    return (
        <>
            <SosMap fix={fix} trail={trail} />
            {trail.length > 0 && (
                <Button
                    kind="plain"
                    size="small"
                    icon="share-variant-outline"
                    title="Share trail"
                    onPress={sharing.run}
                />
            )}
            {deleteAt < Infinity && (
                <Notice
                    tone="neutral"
                    icon="calendar-clock-outline"
                    title={`This SOS will be deleted on ${formatLagos(deleteAt, 'd MMM y')}`}
                    text="Share anything that you want to keep before then."
                />
            )}
            <ContactsNotified contacts={session.contacts} />
        </>
    );
}

function EvidenceRow({ item, onPress }) {
    return (
        <Card flush>
            <Row
                icon={item.type === 'photo' ? 'image-outline' : 'play'}
                title={evidenceTitle(item)}
                detail={item.type === 'audio' && `${item.durationSec} s`}
                onPress={onPress}
            >
                {item.onPhone && <Status tone="caution" words="On this phone only" />}
            </Row>
        </Card>
    );
}

export default function PastSosScreen() {
    const { id } = useLocalSearchParams();
    const { session, trail } = useSosRecord(id);
    const evidence = useEvidence(id);
    const [shownId, setShownId] = useState(null);
    useEffect(() => () => void discardCopies(), []);

    const isKept = Boolean(session) && !session.deletion;
    const list = {
        data: session?.deletion ? [] : evidence,
        renderItem: ({ item }) => <EvidenceRow item={item} onPress={() => setShownId(item.id)} />,
    };

    return (
        <Screen
            title={session ? formatLagos(session.startedAt, 'd MMM, HH:mm') : 'Past SOS'}
            subtitle={session && outcomeWords(session)}
            list={list}
        >
            <RecordStatus what="this SOS" loaded={session !== undefined} />
            {isKept && <PastSosSummary session={session} trail={trail} evidence={evidence} />}
            {/* These come before the evidence, since an hour of it is hundreds of rows. */}
            {isKept && Boolean(session.deleteAt) && <SosRemoval session={session} evidence={evidence} />}
            {isKept && session.status !== 'cancelled' && (
                <Section title="Evidence">
                    {evidence.length === 0 && <Text ink="inkSoft">This SOS has no photos or audio.</Text>}
                </Section>
            )}
            {session?.deletion && <EmptyState icon="trash-can-outline" {...DELETIONS[session.deletion]} />}
            {session === null && (
                <EmptyState
                    icon="history"
                    tone="neutral"
                    title="This SOS is gone"
                    text="It was deleted, or its 30 days are up."
                />
            )}
            <EvidenceSheet evidence={evidence} shownId={shownId} onShow={setShownId} />
        </Screen>
    );
}

const styles = StyleSheet.create({
    actions: { gap: SPACE.md },
});
