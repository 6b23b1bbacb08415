import PictureTag from '../../../../components/video/PictureTag.jsx';

const TAGS = {
    checking: { icon: 'timer-sand', words: 'Checking if live' },
    live: { icon: 'access-point', ink: 'live', words: 'LIVE' },
    buffering: { icon: 'timer-sand', ink: 'caution', words: 'Waiting for picture' },
};

export default function StreamTag({ stream: { phase } }) {
    return TAGS[phase] ? <PictureTag {...TAGS[phase]} /> : null;
}
