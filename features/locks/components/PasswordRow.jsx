import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import SyncTrouble from './SyncTrouble.jsx';
import Button from '../../../components/Button.jsx';
import Row from '../../../components/rows/Row.jsx';
import Status from '../../../components/states/Status.jsx';
import Text from '../../../components/Text.jsx';
import { SPACE } from '../../../constants/theme.js';
import { selectUid } from '../../../services/session.js';
import { usePasswordStatus } from '../hooks/usePasswordStatus.js';
import { selectPinsToShow } from '../selectors.js';

export default function PasswordRow({ device, password, openSheet }) {
    const { id, name, live, status, digitsId, madeBy } = password;
    const isOwnPin = useSelector((state) => !madeBy || madeBy.id === selectUid(state));
    const { icon, tone, words, note, dates, trouble } = usePasswordStatus(device, password);
    const pin = useSelector((state) => selectPinsToShow(state)[digitsId]?.pin);
    return (
        <>
            <Row
                icon={icon}
                tone={tone}
                title={name}
                detail={isOwnPin ? dates : `${dates} · Made by ${madeBy.name}`}
                onPress={live ? () => openSheet({ name: 'actions', id }) : undefined}
            >
                <Status tone={tone} words={words} />
                {note && (
                    <Text variant="small" ink="inkSoft">
                        {note}
                    </Text>
                )}
            </Row>
            <SyncTrouble password={password} trouble={trouble} style={styles.under} />
            {pin && status === 'active' && (
                <Button
                    kind="plain"
                    size="small"
                    title="Show PIN once"
                    onPress={() => openSheet({ name: 'reveal', id, pin })}
                    style={styles.under}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({ under: { marginHorizontal: SPACE.md, marginBottom: SPACE.md } });
