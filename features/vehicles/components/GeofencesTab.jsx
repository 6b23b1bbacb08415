import Button from '../../../components/Button.jsx';
import Row from '../../../components/rows/Row.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';
import Loading from '../../../components/states/Loading.jsx';
import Status from '../../../components/states/Status.jsx';
import { lengthInWords } from '../../../functions/shared/geo.js';
import { useVehiclePin } from '../hooks/useLiveVehicle.js';

/** The radius is not rounded, so that it shows just as the owner typed it. */
const radiusWords = (metres) => lengthInWords(metres, 3);

function alertWords({ onEnter, onExit }) {
    if (onEnter) return onExit ? 'Alerts when it enters or exits' : 'Alerts when it enters';
    return onExit ? 'Alerts when it exits' : 'Alerts are off';
}

function sideOf({ inside }, isCurrent) {
    if (inside === null) return { tone: 'neutral', words: 'Waiting for a position' };
    const side = inside ? 'inside' : 'outside';
    return isCurrent
        ? { tone: inside ? 'live' : 'accent', words: `The vehicle is ${side}` }
        : { tone: 'neutral', words: `Last seen ${side}` };
}

export default function GeofencesTab({ device, onEdit }) {
    const { geofences } = device.vehicle;
    const isCurrent = useVehiclePin(device)?.isCurrent;
    if (!geofences) return <Loading what="geofences" />;
    return (
        <>
            <RowGroup>
                {geofences.length === 0 && (
                    <Row
                        icon="map-marker-radius-outline"
                        title="No geofences yet"
                        detail="Draw a circle round home, work or school, and hear when the vehicle enters or leaves."
                    />
                )}
                {geofences.map((fence) => (
                    <Row
                        key={fence.id}
                        icon="map-marker-radius-outline"
                        title={fence.name}
                        detail={`${radiusWords(fence.radiusM)} · ${alertWords(fence)}`}
                        onPress={() => onEdit(fence)}
                    >
                        <Status {...sideOf(fence, isCurrent)} />
                    </Row>
                ))}
            </RowGroup>
            <Button icon="plus" title="New geofence" onPress={() => onEdit()} />
        </>
    );
}
