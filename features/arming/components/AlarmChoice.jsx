import { useSelector } from 'react-redux';

import RowGroup from '../../../components/rows/RowGroup.jsx';
import ToggleRow from '../../../components/rows/ToggleRow.jsx';
import Section from '../../../components/Section.jsx';
import Segments from '../../../components/Segments.jsx';
import Status from '../../../components/states/Status.jsx';
import { alarmChoiceOf, canRingForBreakIn, PASSAGES } from '../../../functions/shared/arming.js';
import { useMay } from '../../../hooks/useMay.js';
import { useSetting } from '../../../hooks/useSetting.js';
import { selectHomeOfDevice } from '../../homes/selectors.js';
import { useArmedSetting } from '../hooks/useArmedSetting.jsx';
import { selectHasModes } from '../selectors.js';

const ARMED_FROM = { night: 'Night and Away', away: 'Away only', never: 'Never' };

function Choices({ device }) {
    const { save, sheet } = useArmedSetting();
    const stored = alarmChoiceOf(device);
    const saver = (field) => (value) => save('arming.setChoice', { deviceId: device.id, [field]: value });
    const armedFrom = useSetting(stored.armedFrom, saver('armedFrom'));
    const wayIn = useSetting(stored.wayIn, saver('wayIn'));
    const isSensor = Boolean(PASSAGES[device.kind]);

    return (
        <Section title={isSensor ? 'When it rings the alarm' : 'Break-in alarm'}>
            {isSensor && (
                <Segments
                    label="When it rings the alarm"
                    options={ARMED_FROM}
                    value={armedFrom.value}
                    onChange={armedFrom.choose}
                />
            )}
            {isSensor && armedFrom.value !== 'never' && (
                <RowGroup>
                    <ToggleRow
                        title="We come in this way"
                        detail={
                            wayIn.value
                                ? 'It gives you 30 seconds to turn Away off, and does not ring for somebody who unlocks the door with a PIN, card or fingerprint.'
                                : 'It rings at once, even for somebody who has unlocked the door with a PIN, card or fingerprint.'
                        }
                        value={wayIn.value}
                        onChange={wayIn.choose}
                    />
                </RowGroup>
            )}
            {!isSensor && (
                <RowGroup>
                    <ToggleRow
                        title="Ring in Night and Away"
                        detail={
                            device.lock
                                ? 'The alarm rings if this lock reports that it was forced or tampered with, or reports five wrong entries. Some locks cannot report these.'
                                : 'The alarm rings if this device reports that it was tampered with. Some devices cannot report that. Its other alerts do not depend on this choice.'
                        }
                        value={armedFrom.value !== 'never'}
                        onChange={(rings) => armedFrom.choose(rings ? 'night' : 'never')}
                    />
                </RowGroup>
            )}
            {(armedFrom.busy || wayIn.busy) && <Status tone="neutral" words="Saving…" />}
            {sheet}
        </Section>
    );
}

/** When this device rings for a break-in. It draws nothing for a device that cannot, or in a home with no modes. */
export default function AlarmChoice({ device }) {
    const may = useMay(device);
    const hasModes = useSelector((state) => selectHasModes(state, selectHomeOfDevice(state, device)));
    return hasModes && canRingForBreakIn(device) && may('control') ? <Choices device={device} /> : null;
}
