import { useSelector } from 'react-redux';

import RowGroup from '../../../components/rows/RowGroup.jsx';
import ToggleRow from '../../../components/rows/ToggleRow.jsx';
import Section from '../../../components/Section.jsx';
import Text from '../../../components/Text.jsx';
import { useSetting } from '../../../hooks/useSetting.js';
import { callOwner } from '../../../services/server.js';
import { selectProfile } from '../../../services/session.js';
import { selectOwnDevices } from '../../devices/slice.js';

/** The owner's trackers, each with whether it is `shown` to contacts in an emergency. */
export function useBeacons() {
    const beaconIds = useSelector(selectProfile)?.beaconIds ?? [];
    return useSelector(selectOwnDevices)
        .filter(({ kind }) => kind === 'tracker')
        .map(({ id, name }) => ({ id, name, shown: beaconIds.includes(id) }));
}

function BeaconToggle({ id: deviceId, name, shown }) {
    const beacon = useSetting(shown, (next) => callOwner('sos.setBeacon', { deviceId, shown: next }));
    const detail = beacon.value
        ? 'Your contacts will see it in an emergency'
        : 'Your contacts will not see this vehicle';
    return (
        <ToggleRow
            icon="car-outline"
            title={name}
            label={`Show ${name} to contacts`}
            detail={beacon.busy ? 'Saving…' : detail}
            value={beacon.value}
            onChange={beacon.choose}
        />
    );
}

/**
 * Lets the owner choose which vehicles contacts may see. `children` are shown to an owner who has no tracker. It never
 * mentions a duress PIN, because it is on the screen that follows a forced check-in.
 */
export default function BeaconToggles({ children }) {
    const beacons = useBeacons();
    if (beacons.length === 0 && !children) return null;
    return (
        <Section title="Show your vehicle">
            <Text variant="small" ink="inkSoft">
                In an SOS or after a missed check-in, your contacts can follow your vehicle, even if your phone has been
                taken.
            </Text>
            <RowGroup>
                {beacons.length > 0 ? beacons.map((beacon) => <BeaconToggle key={beacon.id} {...beacon} />) : children}
            </RowGroup>
        </Section>
    );
}
