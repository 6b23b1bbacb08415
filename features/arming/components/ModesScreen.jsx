import { useSelector } from 'react-redux';

import Schedule from './Schedule.jsx';
import Button from '../../../components/Button.jsx';
import Row from '../../../components/rows/Row.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';
import Screen from '../../../components/screen/Screen.jsx';
import Section from '../../../components/Section.jsx';
import Loading from '../../../components/states/Loading.jsx';
import Notice from '../../../components/states/Notice.jsx';
import OfflineNotice from '../../../components/states/OfflineNotice.jsx';
import { canBeArmed, PASSAGES } from '../../../functions/shared/arming.js';
import { DEVICE_KINDS } from '../../../functions/shared/devices.js';
import { homeName } from '../../../functions/shared/homes.js';
import { useMay } from '../../../hooks/useMay.js';
import { goTo } from '../../../services/navigation.js';
import { KIND_LOOKS } from '../../devices/constants.js';
import { selectDevicesUpdatedAt } from '../../devices/slice.js';
import { deviceRoute } from '../../devices/utils/describe.js';
import { selectChosenHome, selectDevicesIn, selectHasSeveralHomes } from '../../homes/selectors.js';
import { choiceWords, MODE_ICONS } from '../utils/modeWords.js';

const isSensor = ({ kind }) => kind in PASSAGES;

const UNSENSED = { doorSensor: 'opening a door', motionSensor: 'movement inside' };

/** Only the owner is sure to be shown every device, so nobody else is told that the home has none. */
function missingSensorWords(kind, isOwner) {
    const sensor = DEVICE_KINDS[kind].label.toLowerCase();
    const lack = isOwner ? `This home has no ${sensor}, so` : `You are not shown any ${sensor}. Without one,`;
    return `${lack} ${UNSENSED[kind]} will not ring the alarm.`;
}

function Watchers({ home }) {
    const isOwner = useMay(home)('manage');
    const devices = useSelector((state) => selectDevicesIn(state, home.id)).filter(canBeArmed);
    const missing = Object.keys(UNSENSED).filter((kind) => !devices.some((device) => device.kind === kind));
    return (
        <Section title="What rings the alarm">
            {missing.length > 0 && (
                <Notice text={missing.map((kind) => missingSensorWords(kind, isOwner)).join(' ')}>
                    {isOwner && <Button kind="plain" size="small" title="Add a sensor" onPress={goTo('/add-device')} />}
                </Notice>
            )}
            {devices.length > 0 && (
                <RowGroup>
                    {devices.map((device) => (
                        <Row
                            key={device.id}
                            icon={KIND_LOOKS[device.kind].icon}
                            title={device.name}
                            detail={choiceWords(device)}
                            onPress={goTo(
                                isSensor(device) || device.vehicle
                                    ? deviceRoute(device)
                                    : `/device-settings/${device.id}`,
                            )}
                        />
                    ))}
                </RowGroup>
            )}
        </Section>
    );
}

export default function ModesScreen() {
    const home = useSelector(selectChosenHome);
    const may = useMay(home);
    const updatedAt = useSelector(selectDevicesUpdatedAt);
    const isOneOfSeveral = useSelector(selectHasSeveralHomes);
    return (
        <Screen title="Modes" subtitle={isOneOfSeveral ? homeName(home) : undefined}>
            <OfflineNotice updatedAt={updatedAt} />
            <RowGroup>
                <Row
                    icon={MODE_ICONS.night}
                    title="Night"
                    detail="Use it when you are at home. Opening a door rings the alarm at once, and vehicles parked at home are armed. You can still move about inside."
                />
                <Row
                    icon={MODE_ICONS.away}
                    title="Away"
                    detail="Use it when the house is empty. Opening a door or moving about inside rings the alarm. You have 60 seconds to leave, and 30 to turn it off when you come in. Away does not arm vehicles. To arm one, open it from Home and tap “Arm this car”."
                />
            </RowGroup>
            {may('control') && <Schedule home={home} />}
            {home && updatedAt ? <Watchers home={home} /> : <Loading what="your home" />}
        </Screen>
    );
}
