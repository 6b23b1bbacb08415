import { useState } from 'react';
import { useSelector } from 'react-redux';

import RowGroup from '../../../components/rows/RowGroup.jsx';
import ToggleRow from '../../../components/rows/ToggleRow.jsx';
import Status from '../../../components/states/Status.jsx';
import Text from '../../../components/Text.jsx';
import { reportsAlarmsOnly } from '../../../functions/shared/hardware.js';
import { channelsOf } from '../../../functions/shared/homes.js';
import { devicePath, userPath } from '../../../functions/shared/paths.js';
import { useMay } from '../../../hooks/useMay.js';
import { useSetting } from '../../../hooks/useSetting.js';
import { savePreference } from '../../../services/liveData.js';
import { callOwner } from '../../../services/server.js';
import { selectProfile } from '../../../services/session.js';

const CHANNELS = {
    push: {
        title: 'Push',
        detail: 'Notify me of a fault, a low battery or a device going offline',
        icon: 'bell-outline',
    },
    sms: {
        title: 'SMS',
        detail: 'Text me alarms and most alerts at once, but not camera motion, doorbells or who came in',
        icon: 'message-text-outline',
    },
    inApp: {
        title: 'In-app',
        detail: 'List faults, low batteries and power cuts in Activity',
        icon: 'format-list-bulleted',
    },
};

const WITHOUT_HEARTBEAT = { ...CHANNELS, push: { ...CHANNELS.push, detail: 'Notify me of a low battery' } };

// Staff hear only of alarms, which always push, and they have no Activity.
const FOR_ALARMS_ONLY = { sms: { ...CHANNELS.sms, detail: 'Text me every alarm at once' } };

// Each row saves by itself, so that a quick tap on the next one is not dropped.
function ChannelRow({ save, value, detail, ...row }) {
    const [problem, setProblem] = useState(null);
    const channel = useSetting(
        value,
        (on) => {
            setProblem(null);
            return save(on);
        },
        setProblem,
    );
    return (
        <ToggleRow {...row} detail={channel.busy ? 'Saving…' : detail} value={channel.value} onChange={channel.choose}>
            {problem && <Status tone="caution" words={problem} />}
        </ToggleRow>
    );
}

/** This person's own channel choices for a `device`, or with none, their defaults. */
export default function ChannelToggles({ device }) {
    const profile = useSelector(selectProfile);
    const may = useMay(device);
    const isShared = device && !may('manage');
    const value = isShared ? channelsOf(device, profile) : (device?.channels ?? profile.notificationDefaults);

    function save(channel, on) {
        if (isShared) return callOwner('homes.setChannel', { deviceId: device.id, channel, on });
        if (device) return savePreference(devicePath(device), { [`channels.${channel}`]: on });
        return savePreference(userPath(profile.id), { [`notificationDefaults.${channel}`]: on });
    }

    const forDevice = device && reportsAlarmsOnly(device) ? WITHOUT_HEARTBEAT : CHANNELS;
    const channels = isShared && !may('history') ? FOR_ALARMS_ONLY : forDevice;
    return (
        <>
            <RowGroup>
                {Object.entries(channels).map(([channel, row]) => (
                    <ChannelRow key={channel} {...row} value={value[channel]} save={(on) => save(channel, on)} />
                ))}
            </RowGroup>
            <Text variant="small" ink="inkSoft">
                Alarms and security alerts always come by push. If you have not seen an alarm after 30 seconds, you are
                texted too.
                {isShared && ' These choices are yours alone.'}
            </Text>
        </>
    );
}
