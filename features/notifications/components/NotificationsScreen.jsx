import { useSelector } from 'react-redux';

import BatterySaverSteps from './BatterySaverSteps.jsx';
import LockScreenTest from './LockScreenTest.jsx';
import PowerCutChoice from './PowerCutChoice.jsx';
import ReachWarning, { SilencerWarning } from './ReachWarning.jsx';
import Screen from '../../../components/screen/Screen.jsx';
import Section from '../../../components/Section.jsx';
import Loading from '../../../components/states/Loading.jsx';
import Text from '../../../components/Text.jsx';
import { selectProfile } from '../../../services/session.js';
import ChannelToggles from '../../devices/components/ChannelToggles.jsx';

export default function NotificationsScreen() {
    const profile = useSelector(selectProfile);
    return (
        <Screen title="Notifications">
            <ReachWarning />
            <SilencerWarning />
            <Section title="Defaults for new devices">
                {profile ? <ChannelToggles /> : <Loading what="your defaults" />}
                <Text variant="small" ink="inkSoft">
                    SMS here also texts you when a new phone signs in. A device that is shared with you follows these
                    choices until you change them on that device.
                </Text>
            </Section>
            {profile && <PowerCutChoice profile={profile} />}
            <LockScreenTest />
            <BatterySaverSteps />
        </Screen>
    );
}
