import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import Icon from '../../../components/Icon.jsx';
import Text from '../../../components/Text.jsx';
import { RADIUS, SPACE } from '../../../constants/theme.js';
import { INCIDENT_KINDS } from '../../../functions/shared/incidents.js';
import { TRANSLATIONS } from '../../../functions/shared/translations.js';
import { selectProfile } from '../../../services/session.js';
import { selectDevice } from '../../devices/slice.js';

export const SHADE = 'rgba(0, 0, 0, 0.28)';

const ICONS = {
    switches: 'light-switch-off',
    flames: 'fire-off',
    generator: 'engine-off-outline',
    cylinder: 'gas-cylinder',
    leave: 'exit-run',
    smoke: 'arrow-collapse-down',
    hotDoor: 'fire-alert',
    doors: 'door-closed',
    stayOut: 'home-off-outline',
    freshAir: 'weather-windy',
    wake: 'sleep-off',
    generatorOff: 'engine-off-outline',
    hospital: 'hospital-box-outline',
    keepAway: 'hand-back-left-outline',
    lockIn: 'door-closed-lock',
    waitOutside: 'home-off-outline',
    callHelp: 'phone-outline',
    askFamily: 'account-question-outline',
    locate: 'map-marker-outline',
    spareCall: 'phone-alert-outline',
};

const selectAllReportedStolen = (state, alerts) =>
    alerts.every(({ kind, deviceId }) => kind === 'theft' && selectDevice(state, deviceId)?.vehicle?.theft?.isReported);

/** What to do about `alerts`, which are all of one kind. */
export default function SafetySteps({ alerts, roomy, test }) {
    const { label, steps, stepsOnceReported, keyWord } = INCIDENT_KINDS[alerts[0].kind];
    const isReported = useSelector((state) => selectAllReportedStolen(state, alerts));
    // Only the alarms that neighbours are texted about have been translated.
    const translated = useSelector((state) => keyWord && TRANSLATIONS[selectProfile(state)?.language]?.steps);
    // The heading's typeface lacks the Yoruba, Igbo and Hausa letters.
    const large = translated ? 'name' : 'heading';
    return (
        <View style={[styles.panel, roomy && styles.roomy]}>
            <Text variant="label" ink="onFill" level={2}>
                {label}: {test ? 'in a real alarm' : 'do this now'}
            </Text>
            {Object.entries(isReported ? stepsOnceReported : steps).map(([step, words]) => (
                <View key={step} style={styles.step}>
                    <Icon name={ICONS[step]} size={roomy ? 28 : 22} ink="onFill" />
                    <Text variant={roomy ? large : 'strong'} ink="onFill" style={styles.words}>
                        {translated?.[step] ?? words}
                    </Text>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    panel: { gap: SPACE.sm, padding: SPACE.md, borderRadius: RADIUS.lg, backgroundColor: SHADE },
    roomy: { gap: SPACE.gutter, padding: SPACE.gutter },
    step: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
    words: { flex: 1 },
});
