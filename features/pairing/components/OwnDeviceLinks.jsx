import { router } from 'expo-router';

import Row from '../../../components/rows/Row.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';
import Section from '../../../components/Section.jsx';
import { DEVICE_KINDS } from '../../../functions/shared/devices.js';
import { OWN_HARDWARE } from '../../../functions/shared/hardware.js';

function linkTo(hardware, icon, detail) {
    const { kind, model } = OWN_HARDWARE[hardware];
    return { kind, icon, title: model, detail, route: `/own-device/${hardware}` };
}

const BRIDGED_GROUPS = ['locks', 'detectors', 'sensors'];

const THROUGH_BRIDGE = {
    icon: 'router-network',
    title: 'Zigbee or Matter device',
    detail: 'A lock, sensor, alarm or siren from another maker, through a bridge',
    route: '/through-bridge',
};

const LINKS = [
    {
        kind: 'camera',
        icon: 'cctv',
        title: 'IP camera',
        detail: 'One camera or a CCTV recorder, through a bridge',
        route: '/through-bridge?kind=camera',
    },
    linkTo('sparePhone', 'cellphone-marker', 'An old phone that you leave in the car to track it'),
    linkTo('wiredTracker', 'car-connected', 'One that an installer has already fitted in your car'),
    linkTo('smokeAlarm', 'smoke-detector-variant', 'A Shelly Plus Smoke on your Wi-Fi'),
    linkTo('gasAlarm', 'gas-cylinder', 'One that an electrician connects to your Wi-Fi'),
];

/** The ways to add hardware that has no pairing code: all of them, or those for one `kind`. */
export default function OwnDeviceLinks({ kind, heading = 'I already have one' }) {
    const links = LINKS.filter((link) => !kind || link.kind === kind);
    if (!kind || BRIDGED_GROUPS.includes(DEVICE_KINDS[kind].group)) links.unshift(THROUGH_BRIDGE);
    if (links.length === 0) return null;
    return (
        <Section title={heading}>
            <RowGroup>
                {links.map(({ icon, title, detail, route }) => (
                    <Row key={route} {...{ icon, title, detail }} onPress={() => router.push(route)} />
                ))}
            </RowGroup>
        </Section>
    );
}
