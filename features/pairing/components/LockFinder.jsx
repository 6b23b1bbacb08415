import { useState } from 'react';

import PairingFailure from './PairingFailure.jsx';
import Radar from './Radar.jsx';
import Button from '../../../components/Button.jsx';
import Row from '../../../components/Row.jsx';
import RowGroup from '../../../components/RowGroup.jsx';
import Screen from '../../../components/Screen.jsx';
import Section from '../../../components/Section.jsx';
import Text from '../../../components/Text.jsx';
import { useLockScan } from '../hooks/useLockScan.js';
import { signalBand } from '../utils/signal.js';

function OneScan({ header, onPick, onAgain }) {
    const { locks, scanning, failure } = useLockScan();
    const again = failure ? { title: 'Retry' } : { title: 'Scan again', kind: 'plain' };
    return (
        <Screen {...header} footer={!scanning && <Button {...again} onPress={onAgain} />}>
            {failure && <PairingFailure failure={failure} />}
            <Radar locks={locks} scanning={scanning} />
            {scanning && locks.length === 0 && (
                <Text ink="inkSoft" centred>
                    Looking for locks over Bluetooth. Hold your lock’s set-up button until the light blinks.
                </Text>
            )}
            {locks.length > 0 && (
                <Section title="Nearby locks">
                    <RowGroup>
                        {locks.map(({ name, rssi }) => {
                            const { icon, words } = signalBand(rssi);
                            return (
                                <Row key={name} icon={icon} title={name} detail={words} onPress={() => onPick(name)} />
                            );
                        })}
                    </RowGroup>
                    <Text variant="small" ink="inkSoft">
                        The strongest may be a neighbour’s. Choose the name on your lock’s label.
                    </Text>
                </Section>
            )}
        </Screen>
    );
}

export default function LockFinder(props) {
    const [round, setRound] = useState(0);
    return <OneScan key={round} {...props} onAgain={() => setRound(round + 1)} />;
}
