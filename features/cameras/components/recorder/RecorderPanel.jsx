import LoginsForm from './LoginsForm.jsx';
import VideoFrame from '../../../../components/video/VideoFrame.jsx';
import { traitsOf } from '../../hooks/useCamera.js';
import { useLogins } from '../../hooks/useLogins.js';
import CameraPanel from '../CameraPanel.jsx';

/** An IP camera's tabs, once this phone holds its passwords. */
export default function RecorderPanel({ device }) {
    const [logins, setLogins] = useLogins(device);
    if (logins === undefined) return <VideoFrame />;
    return logins ? (
        <CameraPanel key={traitsOf(device)} device={device} />
    ) : (
        <LoginsForm device={device} onKept={setLogins} />
    );
}
