import { brand } from 'expo-device';
import { openSettings } from 'expo-linking';
import { useState } from 'react';

import Button from '../../../components/Button.jsx';
import Card from '../../../components/Card.jsx';
import NumberedSteps from '../../../components/NumberedSteps.jsx';
import Section from '../../../components/Section.jsx';
import Segments from '../../../components/Segments.jsx';
import Text from '../../../components/Text.jsx';
import { useWrite } from '../../../hooks/useWrite.js';
import { BATTERY_SAVER_STEPS, PHONE_MAKES } from '../constants.js';

const THIS_MAKE = Object.keys(PHONE_MAKES).find((make) => brand?.toLowerCase().includes(make)) ?? 'other';

export default function BatterySaverSteps() {
    const [make, setMake] = useState(THIS_MAKE);
    const settings = useWrite(openSettings, undefined, { local: true });
    return (
        <Section title="Battery saver">
            <Text variant="small" ink="inkSoft">
                Some phones close apps to save power, and then no alarm gets through. Menu names vary by model.
            </Text>
            <Segments label="Make of phone" options={PHONE_MAKES} value={make} onChange={setMake} />
            <Card>
                <NumberedSteps steps={BATTERY_SAVER_STEPS[make]} />
                <Button kind="plain" size="small" icon="cog-outline" title="Open app settings" onPress={settings.run} />
            </Card>
        </Section>
    );
}
