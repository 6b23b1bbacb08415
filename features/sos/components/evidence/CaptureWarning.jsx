import Notice from '../../../../components/states/Notice.jsx';

const NAMES = { photo: 'photos', audio: 'audio' };

/** The switches and their reasons are below the fold, where a failure would go unseen. */
export default function CaptureWarning({ session: { capture, captureProblems } }) {
    const failed = Object.keys(NAMES).filter((type) => captureProblems[type] && !capture[type]);
    if (failed.length === 0) return null;
    return <Notice title={`Not recording ${failed.map((type) => NAMES[type]).join(' or ')}`} />;
}
