import PictureTag from '../../../../components/video/PictureTag.jsx';

const TAGS = {
    live: { icon: 'access-point', ink: 'live', words: 'LIVE' },
    buffering: { icon: 'timer-sand', ink: 'caution', words: 'Waiting for picture' },
};

export default function StreamTag({ stream: { phase } }) {
    return TAGS[phase] ? <PictureTag {...TAGS[phase]} /> : null;
}
