import { useState } from 'react';
import { useSelector } from 'react-redux';

import Dialog from '../../../components/Dialog.jsx';
import Row from '../../../components/Row.jsx';
import RowGroup from '../../../components/RowGroup.jsx';
import Screen from '../../../components/Screen.jsx';
import Section from '../../../components/Section.jsx';
import Segments from '../../../components/Segments.jsx';
import { userPath } from '../../../functions/shared/paths.js';
import { displayPhone } from '../../../functions/shared/phone.js';
import { useWrite } from '../../../hooks/useWrite.js';
import { savePreference } from '../../../services/liveData.js';
import { selectProfile, selectUid } from '../../../services/session.js';
import { signOutOfPhone } from '../services/signIn.js';

const THEMES = { light: 'Light', dark: 'Dark', system: 'System' };

export default function SettingsScreen() {
    const uid = useSelector(selectUid);
    const profile = useSelector(selectProfile);
    const [leaving, setLeaving] = useState(false);
    const setTheme = useWrite((theme) => savePreference(userPath(uid), { theme }));

    return (
        <Screen docked title="Settings">
            <Section title="Theme">
                <Segments label="Theme" options={THEMES} value={profile?.theme} onChange={setTheme.run} />
            </Section>
            <Section title="Account">
                <RowGroup>
                    {profile && <Row icon="cellphone" title={displayPhone(profile.phone)} detail="Your number" />}
                    <Row icon="logout" title="Sign out" onPress={() => setLeaving(true)} />
                </RowGroup>
            </Section>
            <Dialog
                open={leaving}
                local
                icon="logout"
                title="Sign out?"
                text="This phone will stop showing alarms, and SOS will not work on it."
                confirm="Sign out"
                onConfirm={signOutOfPhone}
                onClose={() => setLeaving(false)}
            />
        </Screen>
    );
}
