import Constants from 'expo-constants';
import { useDispatch, useSelector } from 'react-redux';

import ExportRow from './ExportRow.jsx';
import ProfileRow from './ProfileRow.jsx';
import SignOutRow from './SignOutRow.jsx';
import ChoiceRow from '../../../components/rows/ChoiceRow.jsx';
import Row from '../../../components/rows/Row.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';
import SafetyPinRow from '../../../components/safetyPin/SafetyPinRow.jsx';
import Screen from '../../../components/screen/Screen.jsx';
import Section from '../../../components/Section.jsx';
import Segments from '../../../components/Segments.jsx';
import Loading from '../../../components/states/Loading.jsx';
import Text from '../../../components/Text.jsx';
import { LANGUAGES } from '../../../functions/shared/homes.js';
import { userPath } from '../../../functions/shared/paths.js';
import { useUnlessSos } from '../../../services/discreetSos.js';
import { savePreference } from '../../../services/liveData.js';
import { goTo } from '../../../services/navigation.js';
import { selectProfile } from '../../../services/session.js';
import { selectHasSeveralHomes } from '../../homes/selectors.js';
import { selectTheme, themeChosen } from '../slice.js';

const THEMES = { light: 'Light', dark: 'Dark', system: 'System' };

const LANGUAGE_OPTIONS = Object.fromEntries(Object.entries(LANGUAGES).map(([code, title]) => [code, { title }]));

export default function SettingsScreen({ sosUnderway, onlyHere }) {
    const unlessSos = useUnlessSos(sosUnderway);
    const profile = useSelector(selectProfile);
    const dispatch = useDispatch();
    const theme = useSelector(selectTheme);
    const hasSeveralHomes = useSelector(selectHasSeveralHomes);
    const signOut = <SignOutRow onlyHere={onlyHere} sosUnderway={sosUnderway} />;

    if (!profile) {
        return (
            <Screen docked title="Settings">
                <Loading what="your settings" />
                <RowGroup>{signOut}</RowGroup>
            </Screen>
        );
    }
    return (
        <Screen docked title="Settings">
            <RowGroup>
                <ProfileRow profile={profile} />
                <Row
                    icon="home-account"
                    title={hasSeveralHomes ? 'Homes and people' : 'Home and people'}
                    detail="Choose who shares your home and hears its alarms"
                    onPress={goTo('/homes')}
                />
            </RowGroup>
            <Section title="Safety">
                <RowGroup>
                    <Row
                        icon="bell-outline"
                        title="Notification defaults"
                        detail="Choose how alerts reach you"
                        onPress={goTo('/notifications')}
                    />
                    <ChoiceRow
                        icon="translate"
                        title="Alert language"
                        question="Which language should an alarm use?"
                        note="The alert screen tells you what to do in this language. The translations were made by a computer, and no native speaker has checked them."
                        options={LANGUAGE_OPTIONS}
                        value={profile.language ?? 'en'}
                        save={(language) => savePreference(userPath(profile.id), { language })}
                    />
                    <SafetyPinRow hasPin={profile.hasSafetyPin} sosUnderway={sosUnderway} />
                    <Row
                        icon="account-heart-outline"
                        title="Contacts and SOS"
                        detail="Choose who hears your SOS, and how it works"
                        onPress={goTo('/contacts')}
                    />
                </RowGroup>
            </Section>
            <Section title="Theme">
                <Segments
                    label="Theme"
                    options={THEMES}
                    value={theme}
                    onChange={(chosen) => dispatch(themeChosen(chosen))}
                />
            </Section>
            <Section title="Your data">
                <RowGroup>
                    <Row icon="eye-lock-outline" title="Privacy" onPress={goTo('/privacy')} />
                    <ExportRow profile={profile} sosUnderway={sosUnderway} />
                </RowGroup>
            </Section>
            <Section title="Account">
                <RowGroup>
                    <Row
                        icon="cellphone"
                        title="Phones"
                        detail="See where you are signed in"
                        onPress={goTo('/phones')}
                    />
                    {signOut}
                    <Row
                        icon="trash-can-outline"
                        tone="caution"
                        title="Delete account"
                        onPress={unlessSos(goTo('/delete-account'))}
                    />
                </RowGroup>
            </Section>
            <Text variant="small" ink="inkSoft" centred>
                Maigadi {Constants.expoConfig?.version}
            </Text>
        </Screen>
    );
}
