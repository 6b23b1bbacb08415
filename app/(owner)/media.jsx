import UnsavedNotices from '../../features/cameras/components/UnsavedNotices.jsx';
import MediaScreen from '../../features/media/components/MediaScreen.jsx';

export default function Media() {
    return (
        <MediaScreen>
            <UnsavedNotices />
        </MediaScreen>
    );
}
