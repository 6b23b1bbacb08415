import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EngineDialog } from './ControlsTab.jsx';
import Button from '../../../components/Button.jsx';
import Notice from '../../../components/states/Notice.jsx';
import Text from '../../../components/Text.jsx';
import { SPACE } from '../../../constants/theme.js';
import { CUT_LIMIT_KMH, isEngineCut, isUnderway, takesCommand } from '../../../functions/shared/engine.js';
import { isMoving } from '../../../functions/shared/fixes.js';
import { descriptionWords } from '../../../functions/shared/theft.js';
import { lagosMoment } from '../../../functions/shared/time.js';
import { useCopy } from '../../../hooks/useCopy.js';
import { useMay } from '../../../hooks/useMay.js';
import { useNow } from '../../../hooks/useNow.js';
import { useWrite } from '../../../hooks/useWrite.js';
import { platform } from '../../../services/platform.js';
import { endingFor, ProvenButton } from '../../incidents/components/VehicleAlarm.jsx';
import { useStolenLink, useVehiclePin } from '../hooks/useLiveVehicle.js';
import { ACTIONS } from '../utils/engineWords.js';

const STOP_LINK = {
    action: 'vehicles.stopStolenLink',
    title: 'Stop the link',
    text: 'This stops every link to this vehicle, so the police can no longer follow it either. You can then make a new one.',
};

/** The server judges the speed again, so a vehicle that drives on while the dialog is open is not cut. */
function CutOffer({ device, onCommanded }) {
    const [asking, setAsking] = useState(false);
    const pin = useVehiclePin(device);
    const mayCut = takesCommand(device, 'cut') && !isEngineCut(device) && !isUnderway(device.vehicle.engine.command);
    return (
        <>
            {mayCut && pin?.isCurrent && pin.speedKmh <= CUT_LIMIT_KMH && (
                <>
                    <Text variant="strong">It has {isMoving(pin) ? 'slowed down' : 'stopped'}. Cut the engine?</Text>
                    <Button
                        kind="caution"
                        size="small"
                        icon={ACTIONS.cut.icon}
                        title="Cut the engine"
                        onPress={() => setAsking(true)}
                    />
                </>
            )}
            {asking && (
                <EngineDialog device={device} action="cut" onSent={onCommanded} onClose={() => setAsking(false)} />
            )}
        </>
    );
}

function LinkActions({ device, link, onEdit }) {
    const { description } = device.vehicle;
    const clipboard = useCopy();
    const message = `STOLEN: ${(description && descriptionWords(description)) || 'my vehicle'}. See where it is: ${link.url}`;
    const share = useWrite(() => platform.shareText(message), undefined, { local: true });
    return (
        <>
            <Button
                kind="alarm"
                icon="share-variant-outline"
                title="Send the link"
                onPress={share.run}
                style={styles.whole}
            />
            <Button {...HALF} title="Copy the link" onPress={() => clipboard.copy(link.url, 'Link copied')} />
            <Button {...HALF} title="Edit or renew" onPress={onEdit} />
            <ProvenButton {...HALF} {...STOP_LINK} deviceId={device.id} />
        </>
    );
}

function standingWords(theft, link, now) {
    if (!theft.isReported) return `It began at ${lagosMoment(theft.since, now)}. Do not chase it or confront anybody.`;
    if (link === undefined) return 'Do not chase it or confront anybody.';
    if (!(link?.expiresAt > now)) return 'Its link has ended, so nobody else can follow it now.';
    return `Anybody who has the link can see where it is until ${lagosMoment(link.expiresAt, now)}.`;
}

/** All that can be done about a theft. `onReport` opens the form, and `onCommanded` shows what becomes of a cut. */
export default function TheftNotice({ device, onReport, onCommanded }) {
    const now = useNow();
    const may = useMay(device);
    const { theft } = device.vehicle;
    const link = useStolenLink(device);
    const reportTitle = theft.isReported ? 'Make a new link' : 'Report stolen';
    return (
        <Notice
            tone="alarm"
            title={theft.isReported ? 'Reported stolen' : 'This vehicle may be stolen'}
            text={standingWords(theft, link, now)}
        >
            {may('control') && (
                <>
                    <CutOffer device={device} onCommanded={onCommanded} />
                    <View style={styles.actions}>
                        {link?.expiresAt > now ? (
                            <LinkActions device={device} link={link} onEdit={onReport} />
                        ) : (
                            <Button {...HALF} kind="alarm" title={reportTitle} onPress={onReport} />
                        )}
                        <ProvenButton {...HALF} {...endingFor('theft', device)} deviceId={device.id} />
                    </View>
                </>
            )}
        </Notice>
    );
}

const styles = StyleSheet.create({
    actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
    whole: { flexBasis: '100%' },
    half: { flexGrow: 1, minWidth: '45%', paddingHorizontal: SPACE.sm },
});

const HALF = { kind: 'plain', size: 'small', style: styles.half };
