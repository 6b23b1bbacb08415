import Row from '../../../components/rows/Row.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';
import Screen from '../../../components/screen/Screen.jsx';
import Section from '../../../components/Section.jsx';
import Text from '../../../components/Text.jsx';
import { PRIVACY_SECTIONS } from '../privacyWords.js';

export default function PrivacyScreen() {
    return (
        <Screen title="Privacy">
            <Text variant="title" level={2}>
                We keep only what the features need
            </Text>
            <Text ink="inkSoft">Maigadi shows no ads, and never tracks you in secret.</Text>
            {Object.entries(PRIVACY_SECTIONS).map(([title, rows]) => (
                <Section key={title} title={title}>
                    <RowGroup>
                        {rows.map((row) => (
                            <Row key={row.title} {...row} />
                        ))}
                    </RowGroup>
                </Section>
            ))}
        </Screen>
    );
}
