import Row from '../../../components/Row.jsx';
import RowGroup from '../../../components/RowGroup.jsx';
import Section from '../../../components/Section.jsx';
import { DEVICE_KINDS } from '../../../functions/shared/devices.js';
import { GROUP_TITLES, KIND_LOOKS } from '../../devices/constants.js';

const PURPOSES = {
    camera: 'Live view and recordings',
    lock: 'Guest PINs and who came in',
    videoLock: 'A lock with a camera in it',
    smokeDetector: 'Warns you of a fire',
    gasDetector: 'Warns you of a leak',
    tracker: 'Where your vehicle is',
    dashCam: 'The road and the cabin',
};

export default function KindChooser({ onChoose }) {
    const drawKind = (kind) => {
        const { label } = DEVICE_KINDS[kind];
        return (
            <Row
                key={kind}
                icon={KIND_LOOKS[kind].icon}
                title={label}
                label={label}
                detail={PURPOSES[kind]}
                onPress={() => onChoose(kind)}
            />
        );
    };
    return Object.entries(GROUP_TITLES).map(([group, title]) => (
        <Section key={group} title={title}>
            <RowGroup>
                {Object.keys(PURPOSES)
                    .filter((kind) => DEVICE_KINDS[kind].group === group)
                    .map(drawKind)}
            </RowGroup>
        </Section>
    ));
}
