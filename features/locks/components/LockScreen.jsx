import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import AccessLog from './AccessLog.jsx';
import Passwords from './Passwords.jsx';
import Notice from '../../../components/Notice.jsx';
import Segments from '../../../components/Segments.jsx';
import { NO_REMOTE_UNLOCK } from '../../../functions/shared/locks.js';
import { HOUR_MS, lagosMoment } from '../../../functions/shared/time.js';
import { useNow } from '../../../hooks/useNow.js';
import DeviceScreen from '../../devices/components/DeviceScreen.jsx';
import DeviceSummary from '../../devices/components/DeviceSummary.jsx';
import { followLock } from '../services/followLock.js';
import { boltIcon, lockStatus } from '../utils/lockStatus.js';

const REFUSAL_SHOWN_MS = HOUR_MS;

function RefusedUnlock({ at }) {
    const now = useNow();
    if (now - at > REFUSAL_SHOWN_MS) return null;
    return (
        <Notice
            title={`Unlock request refused at ${lagosMoment(at, now)}`}
            text={`The lock asked to be opened, and ${NO_REMOTE_UNLOCK}. To let a visitor in, give them a guest PIN.`}
        />
    );
}

function LockBody({ device, renderLive }) {
    const { id, ownerId, lock } = device;
    const dispatch = useDispatch();
    const [tab, setTab] = useState('passwords');
    useEffect(() => followLock({ id, ownerId }, dispatch), [id, ownerId, dispatch]);

    const hasLive = renderLive && device.kind === 'videoLock';
    const tabs = { passwords: 'Passwords', log: 'Access log', ...(hasLive && { live: 'Live' }) };
    return (
        <>
            <DeviceSummary device={device} describe={lockStatus} icon={boltIcon(device)} />
            {lock.refusedUnlock && <RefusedUnlock at={lock.refusedUnlock.at} />}
            <Notice
                tone="neutral"
                icon="door"
                text="Unlocking happens at the door, by fingerprint, PIN, card or guest PIN. The app cannot open it."
            />
            <Segments tabs label="Lock" options={tabs} value={tab} onChange={setTab} />
            <Passwords device={device} shown={tab === 'passwords'} />
            {tab === 'log' && <AccessLog device={device} />}
            {tab === 'live' && renderLive(device)}
        </>
    );
}

/** `renderLive(device)` draws a video lock's Live tab. */
export default function LockScreen({ renderLive }) {
    return (
        <DeviceScreen>
            {(device) =>
                device.lock ? (
                    <LockBody key={device.id} device={device} renderLive={renderLive} />
                ) : (
                    <Notice text="This device is not a lock." />
                )
            }
        </DeviceScreen>
    );
}
