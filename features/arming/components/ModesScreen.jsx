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
import { homeName } from '../../../functions/shared/homes.js';
import { useMay } from '../../../hooks/useMay.js';
import { goTo } from '../../../services/navigation.js';
import { KIND_LOOKS } from '../../devices/constants.js';
import { selectDevicesUpdatedAt } from '../../devices/slice.js';
import { deviceRoute } from '../../devices/utils/describe.js';
import { selectChosenHome, selectDevicesIn, selectHasSeveralHomes } from '../../homes/selectors.js';
import { choiceWords, MODE_ICONS } from '../utils/modeWords.js';

const isSensor = ({ kind }) => kind in PASSAGES;

function Watchers({ home }) {
    const may = useMay(home);
    const devices = useSelector((state) => selectDevicesIn(state, home.id)).filter(canBeArmed);
    return (
        <Section title="What rings the alarm">
            {!devices.some(isSensor) && (
                <Notice text="This home has no door or motion sensor, so Maigadi cannot tell when a door is opened.">
                    {may('manage') && (
                        <Button kind="plain" size="small" title="Add a sensor" onPress={goTo('/add-device')} />
                    )}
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
    const isOneOfSeveral = useSelector(selectHasSeveralHomes);
    return (
        <Screen title="Modes" subtitle={isOneOfSeveral ? homeName(home) : undefined}>
            <OfflineNotice updatedAt={useSelector(selectDevicesUpdatedAt)} />
            <RowGroup>
                <Row
                    icon={MODE_ICONS.night}
                    title="Night"
                    detail="Use it when you are at home. Opening a door rings the alarm at once, and parked vehicles are armed. You can still move about inside."
                />
                <Row
                    icon={MODE_ICONS.away}
                    title="Away"
                    detail="Use it when the house is empty. Movement inside rings the alarm too. You have 60 seconds to leave, and 30 to turn it off when you come in."
                />
            </RowGroup>
            {may('control') && <Schedule home={home} />}
            {home ? <Watchers home={home} /> : <Loading what="your home" />}
        </Screen>
    );
}
