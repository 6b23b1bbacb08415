import { router } from 'expo-router';
import { useSelector } from 'react-redux';

import Card from '../../../../components/Card.jsx';
import Row from '../../../../components/rows/Row.jsx';
import Screen from '../../../../components/screen/Screen.jsx';
import EmptyState from '../../../../components/states/EmptyState.jsx';
import Notice from '../../../../components/states/Notice.jsx';
import Text from '../../../../components/Text.jsx';
import { userPath } from '../../../../functions/shared/paths.js';
import { formatLagos, lagosClock, lagosDay } from '../../../../functions/shared/time.js';
import { useNewestFirst } from '../../../../hooks/useLiveData.js';
import { useNow } from '../../../../hooks/useNow.js';
import { selectUid } from '../../../../services/session.js';
import { selectUnsentEvidenceWords } from '../../evidenceSlice.js';
import { selectSosSession } from '../../slice.js';
import { DELETIONS, OUTCOMES, outcomeWords } from '../../utils/words.js';
import RecordStatus from '../RecordStatus.jsx';

const PAGE_ROWS = 30;

function PastSosRow({ session, now }) {
    const { icon, tone } = OUTCOMES[session.status];
    return (
        <Card flush>
            <Row
                icon={icon}
                tone={tone}
                title={`${lagosDay(session.startedAt, now)}, ${lagosClock(session.startedAt)}`}
                detail={outcomeWords(session)}
                onPress={() => router.navigate(`/sos-history/${session.id}`)}
            >
                {Boolean(session.deleteAt) && (
                    <Text variant="small" ink="inkSoft">
                        {DELETIONS[session.deletion]?.title ?? `Kept until ${formatLagos(session.deleteAt, 'd MMM')}`}
                    </Text>
                )}
            </Row>
        </Card>
    );
}

export default function SosHistoryScreen() {
    const now = useNow();
    const path = userPath(useSelector(selectUid), 'sosSessions');
    const [sessions, pageAfter] = useNewestFirst(path, 'startedAt', PAGE_ROWS);
    const discreetId = useSelector((state) => selectSosSession(state)?.discreet && selectSosSession(state).id);
    const unsentEvidence = useSelector(selectUnsentEvidenceWords);

    const text = 'After an SOS, its trail, photos and audio are kept here for 30 days.';
    const list = {
        data: sessions?.filter(({ id }) => id !== discreetId),
        renderItem: ({ item }) => <PastSosRow session={item} now={now} />,
        onEndReached: pageAfter(sessions),
        ListEmptyComponent: sessions && <EmptyState icon="history" title="No SOS on record" text={text} />,
    };
    return (
        <Screen title="SOS history" list={list}>
            <RecordStatus what="your history" loaded={Boolean(sessions)} />
            <Notice icon="cloud-upload-outline" text={!discreetId && unsentEvidence} />
        </Screen>
    );
}
