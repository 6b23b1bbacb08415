import { router } from 'expo-router';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import Button from '../../../components/Button.jsx';
import Sheet from '../../../components/overlays/Sheet.jsx';
import ChoiceList from '../../../components/rows/ChoiceList.jsx';
import Row from '../../../components/rows/Row.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';
import Notice from '../../../components/states/Notice.jsx';
import Text from '../../../components/Text.jsx';
import { areLinked } from '../../../functions/shared/cameras.js';
import { useMay } from '../../../hooks/useMay.js';
import { useSetting } from '../../../hooks/useSetting.js';
import { callOwner } from '../../../services/server.js';
import { selectOwnDevices } from '../../devices/slice.js';
import { deviceRoute } from '../../devices/utils/describe.js';
import { useVehicleLink } from '../hooks/useVehicleLink.js';

/** Joins a dash cam to the tracker in the same car. Hidden on an account that has no tracker. */
export default function TrackerLink({ dashCam }) {
    const devices = useSelector(selectOwnDevices);
    const may = useMay(dashCam);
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
    const canLink = may('manage') && trackers.length > 0;
    if (!canLink && !linked) return null;

    function choose() {
        setProblem(null);
        setOpen(true);
    }

    function optionFor(tracker) {
        const rival = devices.find((other) => other.id !== dashCam.id && areLinked(other, tracker));
        return [tracker.id, { icon: 'car-outline', title: tracker.name, detail: rival && `Replaces ${rival.name}` }];
    }

    return (
        <>
            <RowGroup>
                {linked && (
                    <Row
                        icon="car-outline"
                        title={linked.name}
                        detail={may('history') ? 'Map and trips' : 'Map'}
                        onPress={() => router.navigate(deviceRoute(linked))}
                    />
                )}
                {canLink && (
                    <Row icon="link-variant" title={linked ? 'Change tracker' : 'Link to a tracker'} onPress={choose} />
                )}
            </RowGroup>
            <Sheet open={open} title="Which car is it in?" onClose={() => setOpen(false)}>
                <Text ink="inkSoft">That car’s screen gets a Dash cam tab, beside its map and trips.</Text>
                <ChoiceList
                    label="Tracker"
                    options={Object.fromEntries(trackers.map(optionFor))}
                    value={link.value}
                    onChange={linkTo}
                />
                <Notice text={problem} />
                {linked && (
                    <Button kind="plain" title="Unlink" busy={link.busy && !link.value} onPress={() => linkTo(null)} />
                )}
            </Sheet>
        </>
    );
}
