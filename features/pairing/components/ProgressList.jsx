import { ActivityIndicator, View } from 'react-native';

import Icon from '../../../components/Icon.jsx';
import Row from '../../../components/rows/Row.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';
import Status from '../../../components/states/Status.jsx';
import { usePalette } from '../../../hooks/usePalette.js';

const STEPS = {
    searching: { icon: 'radar', title: 'Searching', doing: 'Looking for the device', did: 'Found the device' },
    connecting: { icon: 'wifi', title: 'Connecting', doing: 'Putting it on your Wi-Fi', did: 'It is on Wi-Fi' },
    registering: {
        icon: 'shield-check-outline',
        title: 'Registering',
        doing: 'Waiting for it to reach Maigadi',
    },
};

/** The steps, with those before `step` ticked. A device without `wifi` has only the last. */
export default function ProgressList({ step, failed, wifi }) {
    const { accent } = usePalette();
    const names = wifi ? Object.keys(STEPS) : ['registering'];
    const reached = names.indexOf(step);

    function stateOf({ doing, did }, index) {
        if (index < reached) return { tone: 'safe', detail: did, end: <Icon name="check-circle" ink="safe" /> };
        if (index > reached) return { tone: 'neutral', detail: 'Not started' };
        if (failed) return { tone: 'caution', children: <Status tone="caution" words="Failed" /> };
        return { detail: doing, end: <ActivityIndicator aria-hidden color={accent} /> };
    }

    return (
        <View aria-live="polite">
            <RowGroup>
                {names.map((name, index) => (
                    <Row
                        key={name}
                        icon={STEPS[name].icon}
                        title={STEPS[name].title}
                        {...stateOf(STEPS[name], index)}
                    />
                ))}
            </RowGroup>
        </View>
    );
}
