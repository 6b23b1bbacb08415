import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import CameraSheet from './CameraSheet.jsx';
import Card from '../../../components/Card.jsx';
import Field from '../../../components/fields/Field.jsx';
import NumberedSteps from '../../../components/NumberedSteps.jsx';
import FormSheet from '../../../components/overlays/FormSheet.jsx';
import Row from '../../../components/rows/Row.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';
import Section from '../../../components/Section.jsx';
import Notice from '../../../components/states/Notice.jsx';
import Text from '../../../components/Text.jsx';
import { SPACE } from '../../../constants/theme.js';
import { LINKS, matterCodeSchema } from '../../../functions/shared/bridges.js';
import { cameraSearchSchema } from '../../../functions/shared/ipCameras.js';
import { useNow } from '../../../hooks/useNow.js';
import { usePalette } from '../../../hooks/usePalette.js';
import { useSheetForm } from '../../../hooks/useSheetForm.js';
import { useWrite } from '../../../hooks/useWrite.js';
import { formerDetailsOf } from '../../../services/cameraKeychain.js';
import { callOwner } from '../../../services/server.js';
import { isSearching, recentSearch } from '../utils/bridgeStatus.js';
import { failureTitle, failureWords, WHILE_SEARCHING } from '../utils/searchWords.js';

const SHARING_STEPS = [
    'Set the device up in its maker’s app first.',
    'In that app, open the device’s settings. Look for “Matter”, “Share” or “Turn on pairing mode”.',
    'Enter the code that it shows you. The code on the device’s own label will not work.',
];

const notWorking = (through) =>
    `${LINKS[through]} is not working. Switch the bridge off and on again, or ask whoever set it up.`;

function zigbeeDetail(isWorking) {
    if (isWorking === undefined) return 'This bridge has no Zigbee stick. Ask whoever set it up to add one.';
    return isWorking ? 'A sensor, alarm, siren or lock whose box says Zigbee' : notWorking('zigbee');
}

function Searching({ through }) {
    const { accent } = usePalette();
    const { title, text } = WHILE_SEARCHING[through];
    return (
        <Card>
            <View style={styles.headline}>
                <ActivityIndicator color={accent} aria-hidden />
                <Text variant="strong" style={styles.words} aria-live="polite">
                    {title}
                </Text>
            </View>
            <Text ink="inkSoft">{text}</Text>
        </Card>
    );
}

/** The ways to make a bridge look for a new device, and how its latest search is going. */
export default function WaysToFind({ bridge, moving, onlyCameras }) {
    const { links, search } = bridge.bridge;
    const now = useNow();
    const failure = recentSearch('failed', bridge, now);
    // A wrong password is told only after the sheet has closed, and must not cost the address too.
    const [lastCamera, setLastCamera] = useState(null);
    const startSearch = (details) => callOwner('bridges.search', { deviceId: bridge.id, search: details });
    const zigbee = useWrite(() => startSearch({ through: 'zigbee' }));
    const matter = useSheetForm({
        schema: matterCodeSchema,
        valuesOf: () => ({ code: '' }),
        save: ({ code }) => startSearch({ through: 'matter', code }),
    });
    const camera = useSheetForm({
        schema: cameraSearchSchema,
        valuesOf: (known) => ({
            through: 'camera',
            user: 'admin',
            password: '',
            address: '',
            ...(lastCamera ?? known),
        }),
        async save(details) {
            await startSearch(details);
            setLastCamera({ user: details.user, address: details.address });
        },
    });

    return (
        <Section title="Find a new device">
            {isSearching(bridge) && <Searching through={search.through} />}
            {failure && <Notice title={failureTitle(failure)} text={failureWords(failure)} />}
            {recentSearch('done', bridge, now)?.through === 'camera' && (
                <Notice tone="safe" text="The password was accepted, and video reached the bridge." />
            )}
            <RowGroup>
                {!onlyCameras && (
                    <Row
                        icon="zigbee"
                        tone={links.zigbee ? undefined : 'neutral'}
                        title="Zigbee device"
                        detail={zigbee.busy ? 'Asking the bridge…' : zigbeeDetail(links.zigbee)}
                        onPress={links.zigbee ? zigbee.run : undefined}
                    />
                )}
                {!onlyCameras && (
                    <Row
                        icon="share-variant-outline"
                        tone={links.matter ? undefined : 'neutral'}
                        title="Matter device"
                        detail={links.matter ? 'A lock, alarm or sensor whose box says Matter' : notWorking('matter')}
                        onPress={links.matter ? () => matter.open() : undefined}
                    />
                )}
                <Row
                    icon="cctv"
                    title="IP camera"
                    detail="One camera, or all those on a CCTV recorder"
                    onPress={async () => camera.open(moving && (await formerDetailsOf(moving)))}
                />
            </RowGroup>
            <FormSheet form={matter} title="Add a Matter device" submitTitle="Connect">
                <NumberedSteps steps={SHARING_STEPS} />
                <Field
                    form={matter}
                    name="code"
                    label="Sharing code"
                    hint="The code has 11 digits, and works for only a few minutes."
                    inputMode="numeric"
                    autoComplete="off"
                />
            </FormSheet>
            <CameraSheet form={camera} />
        </Section>
    );
}

const styles = StyleSheet.create({
    headline: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
    words: { flex: 1 },
});
