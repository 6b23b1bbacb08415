import Button from '../../../components/Button.jsx';
import Section from '../../../components/Section.jsx';
import Segments from '../../../components/Segments.jsx';
import Text from '../../../components/Text.jsx';
import { offers } from '../../../functions/shared/bridges.js';
import { SENSITIVITIES } from '../../../functions/shared/devices.js';
import { reportsAlarmsOnly } from '../../../functions/shared/hardware.js';
import { lagosMoment } from '../../../functions/shared/time.js';
import { useMay } from '../../../hooks/useMay.js';
import { useNow } from '../../../hooks/useNow.js';
import { useSetting } from '../../../hooks/useSetting.js';
import { useWrite } from '../../../hooks/useWrite.js';
import { callOwner } from '../../../services/server.js';
import RequestStatus from '../../devices/components/RequestStatus.jsx';

const SENSITIVITY_NOTES = {
    low: 'Low gives fewer false alarms, but warns you later.',
    med: 'Medium is right for most rooms.',
    high: 'High warns you soonest, but cooking may set it off.',
};

function historyWords({ testedAt, lastAlarm }, now) {
    const tested = testedAt ? `Last tested ${lagosMoment(testedAt, now)}` : 'Not tested yet';
    return lastAlarm ? `${tested} · Last alarm ${lagosMoment(lastAlarm.since, now)}` : tested;
}

/** The chosen sensitivity is always the one that the detector has confirmed. What was asked for shows under it. */
export default function DetectorControls({ device }) {
    const { id: deviceId, detector, requests } = device;
    const now = useNow();
    const may = useMay(device);
    const test = useWrite(() => callOwner('detectors.test', { deviceId }));
    const tune = useSetting(detector.sensitivity, (sensitivity) =>
        callOwner('detectors.setSensitivity', { deviceId, sensitivity }),
    );
    const history = (
        <Text variant="small" ink="inkSoft" centred>
            {historyWords(detector, now)}
        </Text>
    );
    if (!may('control')) return null;
    if (reportsAlarmsOnly(device) || !offers(device, 'selfTest')) return history;

    return (
        <>
            {detector.status !== 'alarm' && (
                <>
                    <Button title="Test alarm" icon="bell-ring-outline" busy={test.busy} onPress={test.run} />
                    {history}
                    <RequestStatus device={device} item="test" what="the test" />
                </>
            )}
            {offers(device, 'sensitivity') && (
                <Section title="Sensitivity">
                    <Segments
                        label="Sensitivity"
                        options={SENSITIVITIES}
                        value={detector.sensitivity}
                        onChange={tune.choose}
                    />
                    <Text variant="small" ink="inkSoft">
                        {SENSITIVITY_NOTES[detector.sensitivity]}
                    </Text>
                    <RequestStatus
                        device={device}
                        item="sensitivity"
                        what={`${SENSITIVITIES[requests.sensitivity?.value]?.toLowerCase()} sensitivity`}
                        onRetry={tune.choose}
                        sending={tune.busy}
                    />
                </Section>
            )}
        </>
    );
}
