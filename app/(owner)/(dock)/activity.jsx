import EventPicture from '../../../features/cameras/components/events/EventPicture.jsx';
import ActivityScreen from '../../../features/notifications/components/ActivityScreen.jsx';

export default function Activity() {
    return <ActivityScreen Picture={EventPicture} />;
}
