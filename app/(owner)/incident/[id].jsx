import EventPicture from '../../../features/cameras/components/events/EventPicture.jsx';
import IncidentScreen from '../../../features/incidents/components/IncidentScreen.jsx';

export default function Incident() {
    return <IncidentScreen Picture={EventPicture} />;
}
