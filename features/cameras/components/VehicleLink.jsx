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
import { goTo } from '../../../services/navigation.js';
import { callOwner } from '../../../services/server.js';
import { selectDevice, selectDevices, selectOwnDevices } from '../../devices/slice.js';
import { deviceRoute } from '../../devices/utils/describe.js';
import { WhoCanSee } from '../../homes/components/DeviceSharing.jsx';

/** The other half of a vehicle: a tracker's dash cam, or a dash cam's tracker. */
export function useVehicleLink(deviceId) {
    return useSelector((state) => {
        const device = selectDevice(state, deviceId);
        return device && selectDevices(state).find((other) => areLinked(device, other) || areLinked(other, device));
    });
}

/** The owner's choice of which tracker's vehicle a dash cam is in. It is hidden on an account that has no tracker. */
export function VehicleChoice({ dashCam }) {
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
    if (!may('manage') || trackers.length === 0) return null;

    function choose() {
        setProblem(null);
        setOpen(true);
    }

    function optionFor(tracker) {
        const rival = devices.find((other) => other.id !== dashCam.id && areLinked(other, tracker));
        return [
            tracker.id,
            { icon: 'car-outline', title: tracker.name, detail: rival && `This will unlink ${rival.name}` },
        ];
    }

    return (
        <>
            <RowGroup>
                <Row
                    icon="link-variant"
                    title={linked ? 'Linked vehicle' : 'Link to a vehicle'}
                    detail={linked?.name ?? 'Watch it beside the vehicle’s map'}
                    onPress={choose}
                />
            </RowGroup>
            <Sheet open={open} title="Which vehicle is it in?" onClose={() => setOpen(false)}>
                <Text ink="inkSoft">
                    You can then watch it on that vehicle’s screen, and the two share one card on Home.
                </Text>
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

/** On a dash cam's own screen: the way to its vehicle or the offer to link one, and who can see them. */
export function DashCamVehicle({ dashCam }) {
    const tracker = useVehicleLink(dashCam.id);
    return (
        <>
            {tracker ? (
                <RowGroup>
                    <Row
                        icon="car-outline"
                        title={tracker.name}
                        detail="See where this vehicle is"
                        onPress={goTo(deviceRoute(tracker))}
                    />
                </RowGroup>
            ) : (
                <VehicleChoice dashCam={dashCam} />
            )}
            <WhoCanSee device={dashCam} />
        </>
    );
}
