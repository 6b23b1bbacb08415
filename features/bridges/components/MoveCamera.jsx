import { router } from 'expo-router';

import Row from '../../../components/rows/Row.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';
import Section from '../../../components/Section.jsx';
import Text from '../../../components/Text.jsx';
import { useWrite } from '../../../hooks/useWrite.js';
import { callOwner } from '../../../services/server.js';
import { showToast } from '../../../services/toast.js';
import { KIND_LOOKS } from '../../devices/constants.js';

/** Lets the owner say which of the cameras that a bridge has found takes over the card of an older `camera`. */
export default function MoveCamera({ bridge, camera }) {
    const found = bridge.bridge.found.filter(({ kind }) => kind === 'camera');
    const move = useWrite(async (foundId) => {
        await callOwner('bridges.moveCamera', { deviceId: camera.id, bridgeId: bridge.id, foundId });
        showToast(`${camera.name} now uses ${bridge.name}.`);
        router.dismissTo('/');
    });

    if (found.length === 0) {
        return (
            <Text ink="inkSoft">{`Tap “IP camera” below, so that the bridge can find ${camera.name}. The camera will keep its name and its saved clips.`}</Text>
        );
    }
    return (
        <Section title="Found by the bridge">
            <Text ink="inkSoft">{move.busy ? `Moving ${camera.name}…` : `Tap the camera that is ${camera.name}.`}</Text>
            <RowGroup>
                {found.map(({ id, name, model }) => (
                    <Row
                        key={id}
                        icon={KIND_LOOKS.camera.icon}
                        title={name}
                        detail={model}
                        onPress={() => move.run(id)}
                    />
                ))}
            </RowGroup>
        </Section>
    );
}
