import { StyleSheet } from 'react-native';

import SyncTrouble from './SyncTrouble.jsx';
import Button from '../../../components/Button.jsx';
import Row from '../../../components/rows/Row.jsx';
import Status from '../../../components/states/Status.jsx';
import { SPACE } from '../../../constants/metrics.js';
import { usePasswordStatus } from '../hooks/usePasswordStatus.js';

const ICONS = {
    pendingSync: 'sync',
    syncFailed: 'sync-alert',
    active: 'account-key-outline',
    frozen: 'snowflake',
    revoked: 'key-remove',
};

export default function PasswordRow({ device, password, onOpen, onReveal }) {
    const { tone, words, dates, trouble } = usePasswordStatus(device, password);
    return (
        <>
            <Row
                icon={ICONS[password.status]}
                tone={tone}
                title={password.name}
                detail={dates}
                onPress={password.live ? onOpen : undefined}
            >
                <Status tone={tone} words={words} />
            </Row>
            <SyncTrouble password={password} trouble={trouble} style={styles.under} />
            {onReveal && password.status === 'active' && (
                <Button kind="plain" size="small" title="Show PIN once" onPress={onReveal} style={styles.under} />
            )}
        </>
    );
}

const styles = StyleSheet.create({ under: { marginHorizontal: SPACE.md, marginBottom: SPACE.md } });
