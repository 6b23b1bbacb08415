import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { SHADE } from './SafetySteps.jsx';
import Button from '../../../components/Button.jsx';
import Text from '../../../components/Text.jsx';
import { RADIUS, SPACE } from '../../../constants/theme.js';
import { personIn } from '../../../functions/shared/incidents.js';
import { useNow } from '../../../hooks/useNow.js';
import { useWrite } from '../../../hooks/useWrite.js';
import { callOwner } from '../../../services/server.js';
import { selectUid } from '../../../services/session.js';
import { callNumber } from '../../../services/systemApps.js';
import { alarmSeen } from '../slice.js';
import { peopleToCall } from '../utils/incidentWords.js';

function Going({ incident, me }) {
    const dispatch = useDispatch();
    const [problem, setProblem] = useState(null);
    const say = useWrite((going) => callOwner('incidents.setGoing', { incidentId: incident.id, going }), setProblem);

    function toggle() {
        setProblem(null);
        dispatch(alarmSeen({ incidentId: incident.id, round: incident.round }));
        say.run(!me.goingAt);
    }

    const note = problem
        ? `The others were not told. ${problem}`
        : me.goingAt && 'The others can see that you are going.';
    return (
        <>
            <Button
                kind="onAlarmPlain"
                size="small"
                icon={me.goingAt ? 'close' : 'run-fast'}
                title={me.goingAt ? 'I am no longer going' : 'I am going there'}
                busy={say.busy}
                onPress={toggle}
            />
            {Boolean(note) && (
                <Text variant="smallStrong" ink="onFill" aria-live="polite">
                    {note}
                </Text>
            )}
        </>
    );
}

/** On the alert screen: who else has seen the alarm and who is going, each with a button to call them. */
export default function Responders({ incident }) {
    const [uid, now] = [useSelector(selectUid), useNow()];
    const me = personIn(incident, uid);
    return (
        <View style={styles.panel}>
            <Text variant="label" ink="onFill" level={2}>
                Who can help
            </Text>
            {peopleToCall(incident, uid, now).map(({ name, phone, words }) => (
                <View key={phone} style={styles.person}>
                    <View style={styles.words}>
                        <Text variant="strong" ink="onFill">
                            {name}
                        </Text>
                        <Text variant="small" ink="onFill">
                            {words}
                        </Text>
                    </View>
                    <Button
                        kind="onAlarmPlain"
                        size="small"
                        icon="phone"
                        title="Call"
                        label={`Call ${name}`}
                        onPress={() => callNumber(phone)}
                        style={styles.call}
                    />
                </View>
            ))}
            {/* Chasing a vehicle is dangerous, so its alarm has no "I am going there" button. */}
            {me && incident.readerIds.length > 1 && incident.device.kind !== 'tracker' && (
                <Going incident={incident} me={me} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    panel: { gap: SPACE.sm, padding: SPACE.md, borderRadius: RADIUS.lg, backgroundColor: SHADE },
    person: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
    words: { flex: 1 },
    call: { paddingHorizontal: SPACE.md },
});
