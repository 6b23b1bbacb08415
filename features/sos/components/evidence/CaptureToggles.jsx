import { useDispatch, useSelector } from 'react-redux';

import RowGroup from '../../../../components/rows/RowGroup.jsx';
import ToggleRow from '../../../../components/rows/ToggleRow.jsx';
import Section from '../../../../components/Section.jsx';
import Notice from '../../../../components/states/Notice.jsx';
import Status from '../../../../components/states/Status.jsx';
import { allowCapture } from '../../../../services/capturePermissions.js';
import { hasMediaStore } from '../../../../services/mediaStore.js';
import { selectTally, selectWaiting } from '../../evidenceSlice.js';
import { captureSet } from '../../slice.js';

const KINDS = {
    photo: { title: 'Take photos', icon: 'camera-outline', detail: 'While on screen. No flash', needs: 'camera' },
    audio: { title: 'Record audio', icon: 'microphone-outline', detail: 'In short clips', needs: 'microphone' },
};

function CaptureToggle({ session, type }) {
    const dispatch = useDispatch();
    const { uploaded, dropped } = useSelector((state) => selectTally(state, session.id, type));
    const waiting = useSelector(selectWaiting).filter((item) => item.sessionId === session.id && item.type === type);
    const { needs, ...row } = KINDS[type];

    async function change(wanted) {
        const on = wanted && (await allowCapture(type).catch(() => false));
        const problem = on === wanted ? null : `First allow the ${needs} in the phone’s settings.`;
        dispatch(captureSet({ type, on, problem }));
    }

    return (
        <ToggleRow {...row} value={session.capture[type]} onChange={change}>
            {uploaded > 0 && <Status tone="safe" words={`${uploaded} uploaded`} />}
            {waiting.length > 0 && <Status tone="neutral" words={`${waiting.length} on this phone only`} />}
            {dropped > 0 && <Status tone="caution" words={`${dropped} dropped to make room`} />}
        </ToggleRow>
    );
}

export default function CaptureToggles({ session }) {
    return (
        <Section title="Evidence">
            <Notice text={session.captureProblems.photo} />
            <Notice text={session.captureProblems.audio} />
            <RowGroup>
                <CaptureToggle session={session} type="photo" />
                <CaptureToggle session={session} type="audio" />
            </RowGroup>
            {!hasMediaStore() && <Notice text="Uploads are not set up, so evidence stays on this phone." />}
        </Section>
    );
}
