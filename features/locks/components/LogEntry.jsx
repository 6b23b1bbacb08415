import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import Row from '../../../components/rows/Row.jsx';
import Status from '../../../components/states/Status.jsx';
import Text from '../../../components/Text.jsx';
import { SPACE } from '../../../constants/theme.js';
import { holderOf, keyOfEntry } from '../../../functions/shared/keyHolders.js';
import { lagosClock } from '../../../functions/shared/time.js';
import { selectKeptLock, selectKeyHolders } from '../slice.js';
import { METHOD_ICONS, METHOD_TITLES } from '../utils/keyWords.js';

const REASONS = new Map([
    ['frozen', 'It was frozen'],
    ['used', 'It had been used already'],
    ['outsideDates', 'Outside its dates'],
    ['outsideHours', 'Outside its weekly hours'],
    ['clockUnset', 'The lock’s clock was not set'],
    ['jammed', 'The bolt was jammed'],
]);

/** `onName(key)` is called when the owner taps a fingerprint, card or household PIN that the lock has identified. */
export default memo(function LogEntry({ event, onName }) {
    const { method, result, reason, guestName, at, clockWrong } = event;
    const accepted = result === 'success';
    const key = method === 'guestPin' ? null : keyOfEntry(event);
    const canName = Boolean(key && onName);
    const selectHolders = (state) => selectKeptLock(state, event.deviceId).holders ?? selectKeyHolders(state);
    const name = useSelector((state) => guestName ?? holderOf(selectHolders(state), key)?.name);
    const details = [
        name && METHOD_TITLES[method],
        REASONS.get(reason) ?? (clockWrong && 'The lock’s clock was wrong'),
    ];
    return (
        <Row
            accessible
            icon={METHOD_ICONS[method]}
            tone={accepted ? 'accent' : 'caution'}
            title={name ?? METHOD_TITLES[method]}
            detail={details.filter(Boolean).join(' · ')}
            end={false}
            onPress={canName ? () => onName(key) : undefined}
        >
            {canName && !name && (
                <Text variant="small" ink="accent">
                    Tap to say whose it is
                </Text>
            )}
            <View style={styles.outcome}>
                {accepted ? <Status tone="neutral" words="Accepted" /> : <Status tone="caution" words="Refused" />}
                <Text variant="smallStrong">{`${clockWrong ? 'before ' : ''}${lagosClock(at)}`}</Text>
            </View>
        </Row>
    );
});

const styles = StyleSheet.create({
    outcome: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACE.sm },
});
