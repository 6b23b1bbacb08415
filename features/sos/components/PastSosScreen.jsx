import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';

import EvidenceSheet, { evidenceTitle } from './EvidenceSheet.jsx';
import PastSosSummary from './PastSosSummary.jsx';
import PinGate from './PinGate.jsx';
import Card from '../../../components/Card.jsx';
import EmptyState from '../../../components/EmptyState.jsx';
import IconButton from '../../../components/IconButton.jsx';
import Loading from '../../../components/Loading.jsx';
import Row from '../../../components/Row.jsx';
import Screen from '../../../components/Screen.jsx';
import Status from '../../../components/Status.jsx';
import { formatLagos } from '../../../functions/shared/time.js';
import { goBack } from '../../../services/navigation.js';
import { callOwner } from '../../../services/server.js';
import { useEvidence } from '../hooks/useEvidence.js';
import { useSosRecord } from '../hooks/useSosRecord.js';
import { discardCopies } from '../services/evidenceFiles.js';
import { outcomeWords } from '../utils/words.js';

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
    const [deleting, setDeleting] = useState(false);
    useEffect(() => () => void discardCopies(), []);

    const list = {
        data: evidence,
        renderItem: ({ item }) => <EvidenceRow item={item} onPress={() => setShownId(item.id)} />,
    };
    const deleteButton = (
        <IconButton icon="trash-can-outline" label="Delete this SOS" onPress={() => setDeleting(true)} />
    );

    return (
        <Screen
            title={session ? formatLagos(session.startedAt, 'd MMM, HH:mm') : 'Past SOS'}
            subtitle={session && outcomeWords(session)}
            actions={session?.deleteAt ? deleteButton : null}
            list={list}
        >
            {session && <PastSosSummary session={session} trail={trail} evidence={evidence} />}
            {session === undefined && <Loading what="this SOS" />}
            {session === null && (
                <EmptyState
                    icon="history"
                    tone="neutral"
                    title="This SOS is gone"
                    text="Each is deleted after 30 days."
                />
            )}
            <EvidenceSheet evidence={evidence} shownId={shownId} onShow={setShownId} />
            <PinGate
                open={deleting}
                icon="trash-can-outline"
                title="Delete this SOS?"
                text="Its trail, photos and audio go for good, and its link stops working."
                confirm="Delete"
                onConfirm={(pin) => callOwner('sos.delete', { id, pin }).then(goBack)}
                onClose={() => setDeleting(false)}
            />
        </Screen>
    );
}
