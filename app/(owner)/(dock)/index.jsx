import DetectorTile from '../../../features/detectors/components/DetectorTile.jsx';
import HomeScreen from '../../../features/devices/components/HomeScreen.jsx';
import ReportingPill from '../../../features/devices/components/ReportingPill.jsx';
import VehicleTile from '../../../features/vehicles/components/VehicleTile.jsx';

const TILES = {
    gasDetector: DetectorTile,
    smokeDetector: DetectorTile,
    tracker: VehicleTile,
};

export default function Home() {
    return (
        <HomeScreen tiles={TILES}>
            <ReportingPill />
        </HomeScreen>
    );
}
