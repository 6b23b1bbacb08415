import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import Row from '../../../components/rows/Row.jsx';
import Status from '../../../components/states/Status.jsx';
import Text from '../../../components/Text.jsx';
import { SPACE } from '../../../constants/metrics.js';
import { lagosClock } from '../../../functions/shared/time.js';

export const METHOD_TITLES = { guestPin: 'Guest PIN', pin: 'PIN', card: 'Card', fingerprint: 'Fingerprint' };

const METHOD_ICONS = {
    fingerprint: 'fingerprint',
    pin: 'dialpad',
    card: 'credit-card-wireless-outline',
    guestPin: 'account-key-outline',
};

export default memo(function LogEntry({ event: { method, result, guestName, at, clockWrong } }) {
    const accepted = result === 'success';
    const details = [guestName && METHOD_TITLES[method], clockWrong && 'The lock’s clock was wrong'];
    return (
        <Row
            accessible
            icon={METHOD_ICONS[method]}
            tone={accepted ? 'accent' : 'caution'}
            title={guestName ?? METHOD_TITLES[method]}
            detail={details.filter(Boolean).join(' · ')}
        >
            <View style={styles.outcome}>
                {accepted ? <Status tone="neutral" words="Accepted" /> : <Status tone="caution" words="Refused" />}
                <Text variant="smallStrong">{`${clockWrong ? 'by ' : ''}${lagosClock(at)}`}</Text>
            </View>
        </Row>
    );
});

const styles = StyleSheet.create({
    outcome: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACE.sm },
});
