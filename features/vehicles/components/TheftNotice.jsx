import { useState } from 'react';

import ButtonPairs, { HALF_WIDTH } from './ButtonPairs.jsx';
import { EngineDialog } from './ControlsTab.jsx';
import SharePosition from './SharePosition.jsx';
import Button from '../../../components/Button.jsx';
import Notice from '../../../components/states/Notice.jsx';
import Text from '../../../components/Text.jsx';
import { CUT_LIMIT_KMH, isEngineCut, isUnderway, takesCommand } from '../../../functions/shared/engine.js';
import { isMoving } from '../../../functions/shared/fixes.js';
import { descriptionWords } from '../../../functions/shared/theft.js';
import { lagosMoment } from '../../../functions/shared/time.js';
import { useCopy } from '../../../hooks/useCopy.js';
import { useMay } from '../../../hooks/useMay.js';
import { useNow } from '../../../hooks/useNow.js';
import { useWrite } from '../../../hooks/useWrite.js';
import { platform } from '../../../services/platform.js';
import { endingFor, PinProtectedButton } from '../../incidents/components/VehicleAlarm.jsx';
import { useVehiclePin } from '../hooks/useLiveVehicle.js';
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
                    <Text variant="strong">
                        It {isMoving(pin) ? 'is moving slowly' : 'has stopped'}. Cut the engine?
                    </Text>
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

function SendLink({ device, link }) {
    const { description } = device.vehicle;
    const clipboard = useCopy();
    const message = `STOLEN: ${(description && descriptionWords(description)) || 'my vehicle'}. See where it is: ${link.url}`;
    const share = useWrite(() => platform.shareText(message), undefined, { local: true });
    return (
        <>
            <Button {...HALF_WIDTH} kind="alarm" title="Send the link" onPress={share.run} />
            <Button {...HALF_WIDTH} title="Copy the link" onPress={() => clipboard.copy(link.url, 'Link copied')} />
        </>
    );
}

const EndTheft = ({ device }) => (
    <PinProtectedButton {...HALF_WIDTH} {...endingFor('theft', device)} deviceId={device.id} />
);

function theftWords(theft, link, now) {
    if (!theft.isReported) return `It began at ${lagosMoment(theft.since, now)}. Do not chase it or confront anybody.`;
    if (link === undefined) return 'Do not chase it or confront anybody.';
    if (!(link?.expiresAt > now)) return 'You have no link that works. Make a new one for the police.';
    return `Anybody who has the link can see where it is until ${lagosMoment(link.expiresAt, now)}.`;
}

/**
 * What to do at once about a theft. It is kept short, so that the map shows under it. `link` is from `useStolenLink`.
 * `onReport` opens the form, and `onCommanded` shows what becomes of a cut.
 */
export default function TheftNotice({ device, link, onReport, onCommanded }) {
    const now = useNow();
    const may = useMay(device);
    const { theft } = device.vehicle;
    const reportTitle = theft.isReported ? 'Make a new link' : 'Report stolen';
    return (
        <Notice
            tone="alarm"
            title={theft.isReported ? 'Reported stolen' : 'This vehicle may be stolen'}
            text={theftWords(theft, link, now)}
        >
            {may('control') && (
                <>
                    <ButtonPairs>
                        {link?.expiresAt > now ? (
                            <SendLink device={device} link={link} />
                        ) : (
                            <Button {...HALF_WIDTH} kind="alarm" title={reportTitle} onPress={onReport} />
                        )}
                        {!theft.isReported && <EndTheft device={device} />}
                    </ButtonPairs>
                    <CutOffer device={device} onCommanded={onCommanded} />
                </>
            )}
        </Notice>
    );
}

/** The less urgent buttons during a theft, which go under the map. */
export function TheftActions({ device, link, onReport }) {
    const now = useNow();
    const may = useMay(device);
    return (
        <ButtonPairs>
            {link?.expiresAt > now && (
                <>
                    <Button {...HALF_WIDTH} title="Edit the report" onPress={onReport} />
                    <PinProtectedButton {...HALF_WIDTH} {...STOP_LINK} deviceId={device.id} />
                </>
            )}
            <SharePosition device={device} />
            {may('control') && device.vehicle.theft.isReported && <EndTheft device={device} />}
        </ButtonPairs>
    );
}
