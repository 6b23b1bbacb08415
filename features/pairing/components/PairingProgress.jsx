import { useSelector } from 'react-redux';

import OpenSettingsButton from './OpenSettingsButton.jsx';
import ProgressList from './ProgressList.jsx';
import Radar from './Radar.jsx';
import SetUpField from './SetUpField.jsx';
import Button from '../../../components/Button.jsx';
import Screen from '../../../components/screen/Screen.jsx';
import EmptyState from '../../../components/states/EmptyState.jsx';
import Notice from '../../../components/states/Notice.jsx';
import { goBack } from '../../../services/navigation.js';
import { KIND_LOOKS } from '../../devices/constants.js';
import { selectDevice } from '../../devices/slice.js';

function Outcome({ deviceId, doneWords }) {
    const device = useSelector((state) => selectDevice(state, deviceId));
    if (!device) return null;
    return (
        <EmptyState
            icon={KIND_LOOKS[device.kind].icon}
            tone={device.online ? 'safe' : 'accent'}
            title={`${device.name} ${doneWords}`}
            named
            text={device.online ? 'It is online and reporting.' : 'It has not reported yet. Keep it switched on.'}
        />
    );
}

/** A try that is done, has failed or is running. */
export default function PairingProgress({ header, wifi, pairing: { form, progress, cancel }, doneWords, lastStep }) {
    const { step, failure, deviceId } = progress;
    if (deviceId) {
        return (
            <Screen {...header} footer={<Button title="Done" onPress={goBack} />}>
                <Outcome deviceId={deviceId} doneWords={doneWords} />
                {lastStep}
            </Screen>
        );
    }
    if (failure) {
        return (
            <Screen {...header} footer={<Button title="Retry" busy={form.busy} onPress={form.submit} />}>
                <Notice text={form.problem} />
                <Notice title={failure.title} text={failure.text}>
                    {failure.inSettings && <OpenSettingsButton />}
                </Notice>
                {failure.field && <SetUpField form={form} name={failure.field} />}
                {wifi && <ProgressList step={step} failed wifi />}
                <Button kind="plain" title="Edit details" onPress={cancel} />
            </Screen>
        );
    }
    return (
        <Screen {...header} footer={<Button kind="plain" title="Cancel" onPress={cancel} />}>
            <Radar scanning heightShare={0.22} />
            <ProgressList step={step} wifi={wifi} />
        </Screen>
    );
}
