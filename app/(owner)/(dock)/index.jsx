import CameraTile from '../../../features/cameras/components/CameraTile.jsx';
import DetectorTile from '../../../features/detectors/components/DetectorTile.jsx';
import HomeScreen from '../../../features/devices/components/HomeScreen.jsx';
import ReportingPill from '../../../features/devices/components/ReportingPill.jsx';
import LockTile from '../../../features/locks/components/LockTile.jsx';
import ActivityBell from '../../../features/notifications/components/ActivityBell.jsx';
import ReachWarning from '../../../features/notifications/components/ReachWarning.jsx';
import VehicleTile from '../../../features/vehicles/components/VehicleTile.jsx';

const TILES = {
    camera: CameraTile,
    dashCam: CameraTile,
    gasDetector: DetectorTile,
    lock: LockTile,
    smokeDetector: DetectorTile,
    tracker: VehicleTile,
    videoLock: LockTile,
};

export default function Home() {
    return (
        <HomeScreen tiles={TILES} actions={<ActivityBell />}>
            <ReachWarning />
            <ReportingPill />
        </HomeScreen>
    );
}
