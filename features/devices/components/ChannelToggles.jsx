import { useState } from 'react';

import RowGroup from '../../../components/rows/RowGroup.jsx';
import ToggleRow from '../../../components/rows/ToggleRow.jsx';
import Status from '../../../components/states/Status.jsx';
import Text from '../../../components/Text.jsx';
import { reportsAlarmsOnly } from '../../../functions/shared/hardware.js';
import { useSetting } from '../../../hooks/useSetting.js';
import { savePreference } from '../../../services/liveData.js';

const CHANNELS = {
    push: { title: 'Push', detail: 'Faults, battery, offline', icon: 'bell-outline' },
    sms: { title: 'SMS', detail: 'A text for every alert', icon: 'message-text-outline' },
    inApp: { title: 'In-app', detail: 'Listed in Activity', icon: 'format-list-bulleted' },
};

const WITHOUT_HEARTBEAT = { ...CHANNELS, push: { ...CHANNELS.push, detail: 'Low battery' } };

// Each row saves by itself, so that a quick tap on the next one is not dropped.
function ChannelRow({ path, field, value, detail, ...row }) {
    const [problem, setProblem] = useState(null);
    const channel = useSetting(
        value,
        (on) => {
            setProblem(null);
            return savePreference(path, { [field]: on });
        },
        setProblem,
    );
    return (
        <ToggleRow {...row} detail={channel.busy ? 'Saving…' : detail} value={channel.value} onChange={channel.choose}>
            {problem && <Status tone="caution" words={problem} />}
        </ToggleRow>
    );
}

/** The channel choices `value`, which are stored as `field` of the document at `path`: a `device`'s, or the user's. */
export default function ChannelToggles({ path, field, value, device }) {
    const channels = device && reportsAlarmsOnly(device) ? WITHOUT_HEARTBEAT : CHANNELS;
    return (
        <>
            <RowGroup>
                {Object.entries(channels).map(([channel, row]) => (
                    <ChannelRow
                        key={channel}
                        {...row}
                        path={path}
                        field={`${field}.${channel}`}
                        value={value[channel]}
                    />
                ))}
            </RowGroup>
            <Text variant="small" ink="inkSoft">
                Alarms and security alerts always push. An alarm that nobody sees in 30 seconds also comes by text.
            </Text>
        </>
    );
}
