import SafetyPinRequest from '../../../features/account/components/SafetyPinRequest.jsx';
import ModeSwitch from '../../../features/arming/components/ModeSwitch.jsx';
import { BridgeTile } from '../../../features/bridges/components/BridgeScreen.jsx';
import CameraTile from '../../../features/cameras/components/CameraTile.jsx';
import DetectorTile from '../../../features/detectors/components/DetectorTile.jsx';
import HomeScreen from '../../../features/homes/components/HomeScreen.jsx';
import HomeSwitcher from '../../../features/homes/components/HomeSwitcher.jsx';
import Invitations from '../../../features/homes/components/Invitations.jsx';
import LockTile from '../../../features/locks/components/LockTile.jsx';
import ReachWarning from '../../../features/notifications/components/ReachWarning.jsx';
import PinResetNotice from '../../../features/phones/components/PinResetNotice.jsx';
import HomeStatus from '../../../features/protection/components/HomeStatus.jsx';
import { useVerdict } from '../../../features/protection/hooks/useVerdict.js';
import SensorTile from '../../../features/sensors/components/SensorTile.jsx';
import VehicleTile from '../../../features/vehicles/components/VehicleTile.jsx';
import { features } from '../../../store/features.js';

const TILES = {
    bridge: BridgeTile,
    camera: CameraTile,
    coDetector: DetectorTile,
    dashCam: CameraTile,
    doorSensor: SensorTile,
    gasDetector: DetectorTile,
    lock: LockTile,
    motionSensor: SensorTile,
    siren: SensorTile,
    smokeDetector: DetectorTile,
    tracker: VehicleTile,
    videoLock: LockTile,
};

const CHECKS = features.flatMap((feature) => feature.concerns ?? []);

function Protection() {
    const verdict = useVerdict(CHECKS);
    const statusNamesReach = verdict.concerns[0]?.type === 'alarmsMayNotRing';
    return (
        <>
            <HomeSwitcher concerns={verdict.concerns} />
            <HomeStatus verdict={verdict}>
                <ModeSwitch />
            </HomeStatus>
            {!statusNamesReach && <ReachWarning />}
            <Invitations />
        </>
    );
}

export default function Home() {
    return (
        <HomeScreen tiles={TILES} status={<Protection />}>
            <PinResetNotice />
            <SafetyPinRequest />
        </HomeScreen>
    );
}
