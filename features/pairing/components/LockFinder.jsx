import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { OpenSettingsButton } from './FailureNotice.jsx';
import Radar from './Radar.jsx';
import Button from '../../../components/Button.jsx';
import Row from '../../../components/rows/Row.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';
import Screen from '../../../components/screen/Screen.jsx';
import Section from '../../../components/Section.jsx';
import EmptyState from '../../../components/states/EmptyState.jsx';
import Text from '../../../components/Text.jsx';
import { scanForLocks } from '../services/scanForLocks.js';
import { describeFailure } from '../utils/failures.js';
import { signalBand } from '../utils/signal.js';

function NearbyLocks({ locks, onPick }) {
    if (locks.length === 0) {
        return (
            <Text ink="inkSoft" centred>
                Looking for locks over Bluetooth. Hold your lock’s set-up button until the light blinks.
            </Text>
        );
    }
    return (
        <Section title="Nearby locks">
            <RowGroup>
                {locks.map(({ name, rssi }) => {
                    const { icon, words } = signalBand(rssi);
                    return <Row key={name} icon={icon} title={name} detail={words} onPress={() => onPick(name)} />;
                })}
            </RowGroup>
            <Text variant="small" ink="inkSoft">
                Choose the name that is on your lock’s label. The strongest signal may be a neighbour’s lock.
            </Text>
        </Section>
    );
}

function OneScan({ header, onPick, onAgain, children }) {
    const [{ locks, scanning, error }, setScan] = useState({ locks: [], scanning: true });
    useEffect(() => scanForLocks(setScan), []);

    if (error) {
        const failure = describeFailure(error);
        return (
            <Screen {...header} footer={<Button title="Retry" onPress={onAgain} />}>
                <View role="alert">
                    <EmptyState
                        icon={failure.icon ?? 'bluetooth-off'}
                        tone="caution"
                        title={failure.title}
                        text={failure.text}
                    >
                        {failure.inSettings && <OpenSettingsButton />}
                    </EmptyState>
                </View>
                {children}
            </Screen>
        );
    }
    return (
        <Screen {...header} footer={!scanning && <Button kind="plain" title="Scan again" onPress={onAgain} />}>
            <Radar locks={locks} scanning={scanning} heightShare={0.34} />
            <NearbyLocks locks={locks} onPick={onPick} />
            {!scanning && children}
        </Screen>
    );
}

/** The radar. `children` offer another way on, once the scan has ended. */
export default function LockFinder(props) {
    const [round, setRound] = useState(0);
    return <OneScan key={round} {...props} onAgain={() => setRound(round + 1)} />;
}
