import { openURL } from 'expo-linking';
import { useState } from 'react';
import { Platform } from 'react-native';

import { HALF_WIDTH } from './ButtonPairs.jsx';
import Button from '../../../components/Button.jsx';
import IconButton from '../../../components/IconButton.jsx';
import Sheet from '../../../components/overlays/Sheet.jsx';
import Notice from '../../../components/states/Notice.jsx';
import Text from '../../../components/Text.jsx';
import { coordinatesOf, mapAppUrl } from '../../../functions/shared/geo.js';
import { formatLagos } from '../../../functions/shared/time.js';
import { useCopy } from '../../../hooks/useCopy.js';
import { useWrite } from '../../../hooks/useWrite.js';
import { platform } from '../../../services/platform.js';

const TITLE = 'Share this position';

/** The message may be read days later, so it gives the date as well as the time. */
const positionWords = ({ name, vehicle: { position } }) =>
    `${name} was at ${coordinatesOf(position)} on ${formatLagos(position.at, "d MMM 'at' HH:mm")}, Lagos time.`;

function WaysToShare({ device }) {
    const [problem, setProblem] = useState(null);
    const { position } = device.vehicle;
    const clipboard = useCopy();
    const share = useWrite(() => platform.shareText(positionWords(device)), setProblem, { local: true });
    const openMaps = useWrite(
        () => openURL(mapAppUrl(position, { onApple: Platform.OS === 'ios' })),
        () => setProblem('This phone has no maps app that can open it. Copy the coordinates instead.'),
        { local: true },
    );
    return (
        <>
            <Text selectable>{positionWords(device)}</Text>
            <Notice text={problem} />
            <Button icon="share-variant-outline" title="Share" onPress={share.run} />
            <Button
                kind="plain"
                icon={clipboard.icon}
                title="Copy coordinates"
                onPress={() => clipboard.copy(coordinatesOf(position), 'Coordinates copied')}
            />
            <Button kind="plain" icon="map-marker-outline" title="Open in maps" onPress={openMaps.run} />
        </>
    );
}

export default function SharePosition({ device, asIcon }) {
    const [open, setOpen] = useState(false);
    if (!device.vehicle.position) return null;
    return (
        <>
            {asIcon ? (
                <IconButton icon="share-variant-outline" label={TITLE} onPress={() => setOpen(true)} />
            ) : (
                <Button {...HALF_WIDTH} title={TITLE} onPress={() => setOpen(true)} />
            )}
            <Sheet open={open} title={TITLE} onClose={() => setOpen(false)}>
                <WaysToShare device={device} />
            </Sheet>
        </>
    );
}
