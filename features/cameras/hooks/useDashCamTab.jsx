import { shallowEqual, useSelector } from 'react-redux';

import Button from '../../../components/Button.jsx';
import Card from '../../../components/Card.jsx';
import Row from '../../../components/rows/Row.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';
import Text from '../../../components/Text.jsx';
import { isLinkedDashCam } from '../../../functions/shared/cameras.js';
import { useMay } from '../../../hooks/useMay.js';
import { useWrite } from '../../../hooks/useWrite.js';
import { goTo } from '../../../services/navigation.js';
import { callOwner } from '../../../services/server.js';
import { selectOwnDevices } from '../../devices/slice.js';
import { EmbeddedCamera } from '../components/CameraPanel.jsx';
import { useVehicleLink } from '../components/VehicleLink.jsx';

function selectSpareDashCams(state) {
    const devices = selectOwnDevices(state);
    return devices.filter((device) => device.kind === 'dashCam' && !isLinkedDashCam(device, devices));
}

function LinkButton({ dashCam, tracker, kind }) {
    const link = useWrite(() => callOwner('cameras.linkTracker', { deviceId: dashCam.id, trackerId: tracker.id }));
    return (
        <Button kind={kind} icon="link-variant" title={`Link ${dashCam.name}`} busy={link.busy} onPress={link.run} />
    );
}

/** The body of a vehicle's Dash cam tab: its dash cam, or an offer to link one. It is null where there is neither. */
export function useDashCamTab(tracker) {
    const linked = useVehicleLink(tracker?.id);
    const spare = useSelector(selectSpareDashCams, shallowEqual);
    const mayLink = useMay(tracker)('manage');

    if (linked) {
        return (
            <>
                <EmbeddedCamera key={linked.id} device={linked} />
                <RowGroup>
                    <Row
                        icon="cog-outline"
                        title="Dash cam settings"
                        detail={linked.name}
                        onPress={goTo(`/device-settings/${linked.id}`)}
                    />
                </RowGroup>
            </>
        );
    }
    if (!mayLink || spare.length === 0) return null;
    return (
        <Card>
            <Text variant="heading" level={2}>
                Is your dash cam in this vehicle?
            </Text>
            <Text ink="inkSoft">Link it to watch it here. The two then share one card on Home.</Text>
            {spare.map((dashCam) => (
                <LinkButton key={dashCam.id} {...{ dashCam, tracker }} kind={spare.length > 1 ? 'plain' : 'main'} />
            ))}
        </Card>
    );
}
