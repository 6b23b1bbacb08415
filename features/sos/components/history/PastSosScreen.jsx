import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useStore } from 'react-redux';

import PastSosSummary from './PastSosSummary.jsx';
import Button from '../../../../components/Button.jsx';
import Card from '../../../../components/Card.jsx';
import Row from '../../../../components/rows/Row.jsx';
import PinGate from '../../../../components/safetyPin/PinGate.jsx';
import Screen from '../../../../components/screen/Screen.jsx';
import EmptyState from '../../../../components/states/EmptyState.jsx';
import Status from '../../../../components/states/Status.jsx';
import { formatLagos } from '../../../../functions/shared/time.js';
import { goBack } from '../../../../services/navigation.js';
import { platform } from '../../../../services/platform.js';
import { callOwner } from '../../../../services/server.js';
import { useEvidence } from '../../hooks/useEvidence.js';
import { useSosRecord } from '../../hooks/useSosRecord.js';
import { discardCopies } from '../../services/evidenceFiles.js';
import { leaveQueue } from '../../services/evidenceQueue.js';
import { outcomeWords } from '../../utils/words.js';
import EvidenceSheet, { evidenceTitle } from '../evidence/EvidenceSheet.jsx';
import RecordStatus from '../RecordStatus.jsx';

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
    const store = useStore();
    const { session, trail } = useSosRecord(id);
    const evidence = useEvidence(id);
    const [shownId, setShownId] = useState(null);
    const [deleting, setDeleting] = useState(false);
    useEffect(() => () => void discardCopies(), []);

    const list = {
        data: evidence,
        ListFooterComponent: session?.deleteAt ? (
            <Button kind="caution" icon="trash-can-outline" title="Delete this SOS" onPress={() => setDeleting(true)} />
        ) : null,
        renderItem: ({ item }) => <EvidenceRow item={item} onPress={() => setShownId(item.id)} />,
    };

    async function deleteNow(pin) {
        await callOwner('sos.delete', { id, pin });
        const unsent = evidence.filter((item) => item.onPhone);
        await Promise.all(unsent.map((item) => leaveQueue({ store, files: platform.files }, item, 'dropped')));
        goBack();
    }

    return (
        <Screen
            title={session ? formatLagos(session.startedAt, 'd MMM, HH:mm') : 'Past SOS'}
            subtitle={session && outcomeWords(session)}
            list={list}
        >
            <RecordStatus what="this SOS" loaded={session !== undefined} />
            {session && <PastSosSummary session={session} trail={trail} evidence={evidence} />}
            {session === null && (
                <EmptyState
                    icon="history"
                    tone="neutral"
                    title="This SOS is gone"
                    text="It was deleted, or its 30 days are up."
                />
            )}
            <EvidenceSheet evidence={evidence} shownId={shownId} onShow={setShownId} />
            <PinGate
                open={deleting}
                icon="trash-can-outline"
                title="Delete this SOS?"
                text="Its trail, photos and audio go for good, and its link stops working."
                confirm="Delete"
                onConfirm={deleteNow}
                onClose={() => setDeleting(false)}
            />
        </Screen>
    );
}
