import { useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import FailureNotice from './FailureNotice.jsx';
import Button from '../../../components/Button.jsx';
import Icon from '../../../components/Icon.jsx';
import Sheet from '../../../components/overlays/Sheet.jsx';
import Row from '../../../components/rows/Row.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';
import Text from '../../../components/Text.jsx';
import { pairingCodeSchema } from '../../../functions/shared/devices.js';
import { usePalette } from '../../../hooks/usePalette.js';
import { logError } from '../../../services/log.js';
import { listNetworks } from '../services/setUpSession.js';
import { describeFailure } from '../utils/failures.js';
import { signalBand } from '../utils/signal.js';

function NetworkRow({ network, onPick }) {
    const { icon, words } = signalBand(network.rssi);
    return (
        <Row
            icon={icon}
            title={network.ssid}
            detail={network.isOpen ? `${words}, no password` : words}
            end={!network.isOpen && <Icon name="lock-outline" ink="inkSoft" />}
            onPress={() => onPick(network)}
        />
    );
}

/** Asks the device once. It hangs up as soon as it is unmounted, as it is when an SOS or an alarm opens. */
function OneListing({ device, onPick, onAgain }) {
    const { accent } = usePalette();
    const [{ networks, failure }, setAnswer] = useState({});

    useEffect(() => {
        const abort = new AbortController();
        listNetworks(device, abort.signal).then(
            (found) => setAnswer({ networks: found }),
            (error) => {
                logError(error, 'listing Wi-Fi networks');
                setAnswer({ failure: describeFailure(error) });
            },
        );
        return () => abort.abort();
    }, [device]);

    if (failure) return <FailureNotice failure={failure} onRetry={onAgain} />;
    if (!networks) {
        const spinner = <ActivityIndicator aria-hidden color={accent} />;
        return <Row start={spinner} title="Asking the device…" detail="Stay beside it. This takes a few seconds." />;
    }
    return (
        <>
            <RowGroup>
                {networks.length === 0 && (
                    <Row icon="wifi-off" tone="caution" title="The device cannot see any Wi-Fi network" />
                )}
                {networks.map((network) => (
                    <NetworkRow key={network.ssid} network={network} onPick={onPick} />
                ))}
            </RowGroup>
            <Text variant="small" ink="inkSoft">
                If yours is missing, it is too far away or only on 5&nbsp;GHz. If it is hidden, type its name instead.
            </Text>
            <Button kind="plain" icon="refresh" title="Look again" onPress={onAgain} />
        </>
    );
}

/** Fills in the form's network from those that the device itself can see, which the phone's own list would not show. */
export default function NetworkChooser({ form, target }) {
    const [device, setDevice] = useState(null);
    const [round, setRound] = useState(0);

    function open() {
        // The device talks only to somebody who knows its code.
        const { data: pairingCode } = pairingCodeSchema.safeParse(form.getValues('pairingCode'));
        form.clearErrors('pairingCode');
        if (pairingCode) return setDevice({ target, pairingCode });
        form.setError('pairingCode', { message: 'Scan or type the whole pairing code first.' }, { shouldFocus: true });
    }

    function pick({ ssid, isOpen }) {
        const before = form.getValues('ssid');
        if (isOpen || (before && before.trim() !== ssid.trim())) form.setValue('password', '');
        form.setValue('ssid', ssid, { shouldDirty: true, shouldValidate: true });
        setDevice(null);
    }

    return (
        <>
            <Button kind="plain" size="small" icon="wifi" title="Choose a network" onPress={open} />
            <Sheet open={Boolean(device)} title="Networks the device can see" onClose={() => setDevice(null)}>
                <OneListing key={round} device={device} onPick={pick} onAgain={() => setRound(round + 1)} />
            </Sheet>
        </>
    );
}
