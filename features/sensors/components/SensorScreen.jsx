import Button from '../../../components/Button.jsx';
import Row from '../../../components/rows/Row.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';
import Section from '../../../components/Section.jsx';
import Notice from '../../../components/states/Notice.jsx';
import Text from '../../../components/Text.jsx';
import { SIREN_MS } from '../../../functions/shared/arming.js';
import { lagosClock, lagosDay, MINUTE_MS } from '../../../functions/shared/time.js';
import { useMay } from '../../../hooks/useMay.js';
import { useNow } from '../../../hooks/useNow.js';
import { useWrite } from '../../../hooks/useWrite.js';
import { callOwner } from '../../../services/server.js';
import DeviceScreen from '../../devices/components/DeviceScreen.jsx';
import DeviceSummary from '../../devices/components/DeviceSummary.jsx';
import RequestStatus from '../../devices/components/RequestStatus.jsx';
import { sensorStatus, silenceAdvice, TAMPER_ADVICE } from '../utils/sensorStatus.js';

const HISTORY_WORDS = {
    doorSensor: { title: 'Last opened', empty: 'It has not been opened yet. Open the door to try it.' },
    motionSensor: { title: 'Last movement', empty: 'It has sensed nothing yet. Walk past it to try it.' },
};

function RecentTimes({ device: { kind, sensor } }) {
    const now = useNow();
    const { title, empty } = HISTORY_WORDS[kind];
    const rows = sensor.recent.map((at) => (
        <Row key={at} title={lagosClock(at)} end={<Text ink="inkSoft">{lagosDay(at, now)}</Text>} />
    ));
    return (
        <Section title={title}>
            {rows.length > 0 ? <RowGroup>{rows}</RowGroup> : <Text ink="inkSoft">{empty}</Text>}
        </Section>
    );
}

function SirenTest({ device }) {
    const test = useWrite(() => callOwner('sensors.testSiren', { deviceId: device.id }));
    return (
        <>
            <Button title="Test siren" icon="bullhorn-outline" busy={test.busy} onPress={test.run} />
            <RequestStatus device={device} item="test" what="the test" />
        </>
    );
}

function SensorPanel({ device, children }) {
    const may = useMay(device);
    const isSiren = device.kind === 'siren';
    return (
        <>
            <DeviceSummary
                device={device}
                describe={sensorStatus}
                icon={device.sensor.open ? 'door-open' : undefined}
            />
            <Notice text={device.online ? device.tampered && TAMPER_ADVICE : silenceAdvice(device)} />
            {isSiren && (
                <Text ink="inkSoft">
                    It sounds for up to {SIREN_MS / MINUTE_MS} minutes for a break-in, and for smoke, gas or carbon
                    monoxide in any mode.
                </Text>
            )}
            {isSiren && may('control') && <SirenTest device={device} />}
            {!isSiren && children}
            {!isSiren && may('history') && <RecentTimes device={device} />}
        </>
    );
}

/** `children(device)` draws what other features add to a door or motion sensor's screen. */
export default function SensorScreen({ children }) {
    return <DeviceScreen>{(device) => <SensorPanel device={device}>{children(device)}</SensorPanel>}</DeviceScreen>;
}
