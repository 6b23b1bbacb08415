import { useSelector } from 'react-redux';

import { accountConcerns } from '../../../features/account/utils/concerns.js';
import CameraTile from '../../../features/cameras/components/CameraTile.jsx';
import { cameraConcerns } from '../../../features/cameras/utils/concerns.js';
import { selectKnownContacts } from '../../../features/contacts/slice.js';
import { contactConcerns } from '../../../features/contacts/utils/concerns.js';
import DetectorTile from '../../../features/detectors/components/DetectorTile.jsx';
import { selectAlarms } from '../../../features/detectors/selectors.js';
import { detectorConcerns } from '../../../features/detectors/utils/concerns.js';
import HomeScreen from '../../../features/devices/components/HomeScreen.jsx';
import { selectDevices } from '../../../features/devices/slice.js';
import { deviceConcerns } from '../../../features/devices/utils/concerns.js';
import LockTile from '../../../features/locks/components/LockTile.jsx';
import { lockConcerns } from '../../../features/locks/utils/concerns.js';
import ActivityBell from '../../../features/notifications/components/ActivityBell.jsx';
import ReachWarning from '../../../features/notifications/components/ReachWarning.jsx';
import { useReachConcerns } from '../../../features/notifications/hooks/useReachConcerns.js';
import PinResetNotice from '../../../features/phones/components/PinResetNotice.jsx';
import { selectPhones } from '../../../features/phones/slice.js';
import { phoneConcerns } from '../../../features/phones/utils/concerns.js';
import ProtectionPill from '../../../features/protection/components/ProtectionPill.jsx';
import { useConnectionConcerns } from '../../../features/protection/hooks/useConnectionConcerns.js';
import { assess } from '../../../features/protection/utils/assess.js';
import { useSosConcerns } from '../../../features/sos/hooks/useSosConcerns.js';
import VehicleTile from '../../../features/vehicles/components/VehicleTile.jsx';
import { vehicleConcerns } from '../../../features/vehicles/utils/concerns.js';
import { useNow } from '../../../hooks/useNow.js';
import { selectProfile } from '../../../services/session.js';

const TILES = {
    camera: CameraTile,
    dashCam: CameraTile,
    gasDetector: DetectorTile,
    lock: LockTile,
    smokeDetector: DetectorTile,
    tracker: VehicleTile,
    videoLock: LockTile,
};

function Protection() {
    const now = useNow();
    const devices = useSelector(selectDevices);
    const contacts = useSelector(selectKnownContacts);
    const lists = [
        accountConcerns(useSelector(selectProfile)),
        deviceConcerns(devices),
        cameraConcerns(devices, now),
        contactConcerns(contacts),
        detectorConcerns(devices, { alarms: useSelector(selectAlarms), contacts }, now),
        lockConcerns(devices, now),
        phoneConcerns(useSelector(selectPhones)),
        ...useSosConcerns(now),
        vehicleConcerns(devices, now),
        useConnectionConcerns(),
        useReachConcerns(),
    ];
    const verdict = assess(lists, devices.length);
    return (
        <>
            <ProtectionPill verdict={verdict} />
            {verdict.concerns[0]?.type !== 'alarmsUnheard' && <ReachWarning />}
        </>
    );
}

export default function Home() {
    return (
        <HomeScreen tiles={TILES} actions={<ActivityBell />}>
            <PinResetNotice />
            <Protection />
        </HomeScreen>
    );
}
