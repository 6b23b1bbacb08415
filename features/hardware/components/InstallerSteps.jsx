import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Button from '../../../components/Button.jsx';
import Card from '../../../components/Card.jsx';
import Icon from '../../../components/Icon.jsx';
import NumberedSteps from '../../../components/NumberedSteps.jsx';
import Row from '../../../components/rows/Row.jsx';
import { SPACE } from '../../../constants/theme.js';
import { useWrite } from '../../../hooks/useWrite.js';
import { platform } from '../../../services/platform.js';

export const messageOf = (request, steps) =>
    [request, ...steps.map((step, index) => `${index + 1}. ${step}`)].join('\n');

export function SendButton({ message, ...button }) {
    const send = useWrite(() => platform.shareText(message), undefined, { local: true });
    return <Button icon="share-variant-outline" onPress={send.run} {...button} />;
}

/** The installer's steps stay folded away until they are tapped, because their jargon would put a householder off. */
export default function InstallerSteps({ steps }) {
    const [isOpen, setIsOpen] = useState(false);
    return (
        <Card flush>
            <Row
                icon="tools"
                title="Steps for the installer"
                aria-expanded={isOpen}
                end={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} ink="inkSoft" />}
                onPress={() => setIsOpen(!isOpen)}
            />
            {isOpen && (
                <View style={styles.steps}>
                    <NumberedSteps steps={steps} />
                </View>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({ steps: { gap: SPACE.md, padding: SPACE.lg, paddingTop: SPACE.xs } });
