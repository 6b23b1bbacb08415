import RowGroup from '../../../components/RowGroup.jsx';
import ToggleRow from '../../../components/ToggleRow.jsx';
import { useWrite } from '../../../hooks/useWrite.js';
import { savePreference } from '../../../services/liveData.js';

const CHANNELS = {
    push: { title: 'Push', icon: 'bell-outline' },
    sms: { title: 'SMS', icon: 'message-text-outline' },
    inApp: { title: 'In-app', icon: 'format-list-bulleted' },
};

/** The channel choices `value`, which are stored as `field` of the document at `path`. */
export default function ChannelToggles({ path, field, value }) {
    const { run } = useWrite((channel, on) => savePreference(path, { [`${field}.${channel}`]: on }));
    return (
        <RowGroup>
            {Object.entries(CHANNELS).map(([channel, row]) => (
                <ToggleRow key={channel} {...row} value={value[channel]} onChange={(on) => run(channel, on)} />
            ))}
        </RowGroup>
    );
}
