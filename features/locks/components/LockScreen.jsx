import { Redirect } from 'expo-router';
import { useEffect, useState } from 'react';
import { useStore } from 'react-redux';

import AccessLog from './AccessLog.jsx';
import HandOverNotices from './HandOverNotices.jsx';
import KeyHolders from './KeyHolders.jsx';
import KeyHolderSheet from './KeyHolderSheet.jsx';
import Passwords from './Passwords.jsx';
import PinSheets from './PinSheets.jsx';
import Button from '../../../components/Button.jsx';
import Segments from '../../../components/Segments.jsx';
import Notice from '../../../components/states/Notice.jsx';
import { offers } from '../../../functions/shared/bridges.js';
import { isClaimedElsewhere } from '../../../functions/shared/devices.js';
import { NO_REMOTE_UNLOCK } from '../../../functions/shared/locks.js';
import { HOUR_MS, lagosMoment } from '../../../functions/shared/time.js';
import { useMay } from '../../../hooks/useMay.js';
import { useNow } from '../../../hooks/useNow.js';
import DeviceScreen from '../../devices/components/DeviceScreen.jsx';
import DeviceSummary from '../../devices/components/DeviceSummary.jsx';
import { useRouteDevice } from '../../devices/hooks/useDevice.js';
import { isSilent } from '../../devices/utils/concerns.js';
import { deviceRoute } from '../../devices/utils/describe.js';
import { useKeyHolderForm } from '../hooks/useKeyHolderForm.js';
import { usePinSheets } from '../hooks/usePinSheets.js';
import { followLock } from '../services/followLock.js';
import { boltIcon, JAM_ADVICE, lockStatus, silenceAdvice } from '../utils/lockStatus.js';

const REFUSAL_SHOWN_MS = HOUR_MS;

function RefusedUnlock({ at }) {
    const now = useNow();
    if (now - at > REFUSAL_SHOWN_MS) return null;
    return (
        <Notice
            title={`Unlock request refused at ${lagosMoment(at, now)}`}
            text={`The lock asked to be opened, but ${NO_REMOTE_UNLOCK}. To let a visitor in, give them a guest PIN.`}
        />
    );
}

function Overview({ device, openSheet, openHolder }) {
    const { bolt, refusedUnlock } = device.lock;
    const may = useMay(device);
    return (
        <>
            <DeviceSummary device={device} describe={lockStatus} icon={boltIcon(device)} />
            {isSilent(device) && !isClaimedElsewhere(device) && <Notice text={silenceAdvice(device)} />}
            {bolt === 'jammed' && <Notice text={JAM_ADVICE} />}
            {refusedUnlock && may('history') && <RefusedUnlock at={refusedUnlock.at} />}
            <HandOverNotices device={device} />
            {may('history') && <Passwords device={device} openSheet={openSheet} />}
            {may('manage') && <KeyHolders device={device} onOpen={openHolder} />}
            <Notice
                tone="neutral"
                icon="door"
                text="Unlocking happens at the door, by fingerprint, PIN, card or guest PIN."
            />
        </>
    );
}

function OpenLock({ device, renderLive }) {
    const { id, ownerId } = device;
    const store = useStore();
    const sheets = usePinSheets(device);
    const holderForm = useKeyHolderForm();
    const may = useMay(device);
    const hasHistory = may('history');
    const [chosenTab, setTab] = useState('overview');
    useEffect(() => {
        if (hasHistory) return followLock({ id, ownerId }, store);
    }, [id, ownerId, hasHistory, store]);

    const hasLive = device.kind === 'videoLock';
    const tabs = { overview: 'Overview', ...(hasLive && { live: 'Live' }), ...(hasHistory && { log: 'Access log' }) };
    const tab = chosenTab in tabs ? chosenTab : 'overview';
    return (
        <DeviceScreen
            footer={
                tab === 'overview' &&
                may('control') &&
                !isClaimedElsewhere(device) &&
                offers(device, 'guestPins') && (
                    <Button title="New guest PIN" icon="plus" onPress={sheets.form.startNew} />
                )
            }
        >
            {() => (
                <>
                    {Object.keys(tabs).length > 1 && (
                        <Segments tabs label="Lock" options={tabs} value={tab} onChange={setTab} />
                    )}
                    {tab === 'overview' && (
                        <Overview device={device} openSheet={sheets.open} openHolder={holderForm.openFor} />
                    )}
                    {tab === 'live' && renderLive(device)}
                    {tab === 'log' && <AccessLog device={device} onName={may('manage') && holderForm.openFor} />}
                    {may('control') && (
                        <PinSheets device={device} sheets={sheets} openHolder={may('manage') && holderForm.openFor} />
                    )}
                    {holderForm.isOpen && <KeyHolderSheet form={holderForm} />}
                </>
            )}
        </DeviceScreen>
    );
}

/** `renderLive(device)` draws a video lock's Live tab. */
export default function LockScreen({ renderLive }) {
    const { id, device } = useRouteDevice();
    if (device?.lock) return <OpenLock key={id} device={device} renderLive={renderLive} />;
    return <DeviceScreen>{(other) => <Redirect href={deviceRoute(other)} />}</DeviceScreen>;
}
