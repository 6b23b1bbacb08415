import { router } from 'expo-router';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import Button from '../../../components/Button.jsx';
import Icon from '../../../components/Icon.jsx';
import Sheet from '../../../components/overlays/Sheet.jsx';
import Row from '../../../components/rows/Row.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';
import Notice from '../../../components/states/Notice.jsx';
import Text from '../../../components/Text.jsx';
import { areLinked } from '../../../functions/shared/cameras.js';
import { useSetting } from '../../../hooks/useSetting.js';
import { callOwner } from '../../../services/server.js';
import { selectDevices } from '../../devices/slice.js';
import { deviceRoute } from '../../devices/utils/describe.js';
import { useVehicleLink } from '../hooks/useVehicleLink.js';

/** Joins a dash cam to the tracker in the same car. Hidden on an account that has no tracker. */
export default function TrackerLink({ dashCam }) {
    const devices = useSelector(selectDevices);
    const linked = useVehicleLink(dashCam.id);
    const [open, setOpen] = useState(false);
    const [problem, setProblem] = useState(null);
    const link = useSetting(
        linked?.id ?? null,
        (trackerId) => callOwner('cameras.linkTracker', { deviceId: dashCam.id, trackerId }),
        setProblem,
    );
    const linkTo = async (trackerId) => (await link.choose(trackerId)) && setOpen(false);

    const trackers = devices.filter(({ kind }) => kind === 'tracker');
    if (trackers.length === 0) return null;

    function choose() {
        setProblem(null);
        setOpen(true);
    }

    function drawChoice(tracker) {
        const rival = devices.find((other) => other.id !== dashCam.id && areLinked(other, tracker));
        return (
            <Row
                key={tracker.id}
                role="radio"
                aria-checked={tracker.id === link.value}
                icon="car-outline"
                title={tracker.name}
                detail={rival && `Replaces ${rival.name}`}
                end={<Icon name={tracker.id === link.value ? 'radiobox-marked' : 'radiobox-blank'} ink="accent" />}
                onPress={() => linkTo(tracker.id)}
            />
        );
    }

    return (
        <>
            <RowGroup>
                {linked && (
                    <Row
                        icon="car-outline"
                        title={linked.name}
                        detail="Map and trips"
                        onPress={() => router.navigate(deviceRoute(linked))}
                    />
                )}
                <Row icon="link-variant" title={linked ? 'Change tracker' : 'Link to a tracker'} onPress={choose} />
            </RowGroup>
            <Sheet open={open} title="Which car is it in?" onClose={() => setOpen(false)}>
                <Text ink="inkSoft">That car’s screen gets a Dash cam tab, beside its map and trips.</Text>
                <RowGroup>{trackers.map(drawChoice)}</RowGroup>
                <Notice text={problem} />
                {linked && (
                    <Button kind="plain" title="Unlink" busy={link.busy && !link.value} onPress={() => linkTo(null)} />
                )}
            </Sheet>
        </>
    );
}
