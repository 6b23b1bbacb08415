import { useState } from 'react';
import { useSelector } from 'react-redux';

import Button from '../../../components/Button.jsx';
import Sheet from '../../../components/overlays/Sheet.jsx';
import Row from '../../../components/rows/Row.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';
import PinOrFingerprintEntry from '../../../components/safetyPin/PinOrFingerprintEntry.jsx';
import { NewPinEntry } from '../../../components/safetyPin/SafetyPinEntry.jsx';
import Notice from '../../../components/states/Notice.jsx';
import Text from '../../../components/Text.jsx';
import { armingOf, ENTRY_MS, GAPS, isLower, MODES } from '../../../functions/shared/arming.js';
import { useSecondsLeft } from '../../../hooks/useNow.js';
import { useWrite } from '../../../hooks/useWrite.js';
import { saveSafetyPin } from '../../../services/safetyPin.js';
import { callOwner } from '../../../services/server.js';
import { selectProfile } from '../../../services/session.js';
import { KIND_LOOKS } from '../../devices/constants.js';
import { changeWords, GAP_CONSEQUENCES } from '../utils/modeWords.js';

const setMode = (home, mode, proof) => callOwner('arming.setMode', { homeId: home.id, mode, ...proof });

/** Leaving Night takes the PIN if it disarms a vehicle. Only the server knows, since this person may not be shown it. */
export const setModeUnlessPinNeeded = (home, mode, { onSet, onPinNeeded }) =>
    setMode(home, mode).then(onSet, (error) => (error.reason === 'pinNeeded' ? onPinNeeded() : Promise.reject(error)));

export function useEntryWords(dueAt) {
    const seconds = useSecondsLeft(dueAt, ENTRY_MS);
    return seconds > 0 ? `The alarm rings in ${seconds} s` : 'The alarm is about to ring';
}

const EntryCountdown = ({ dueAt }) => <Notice tone="accent" icon="timer-sand" title={useEntryWords(dueAt)} />;

function Gaps({ gaps }) {
    if (gaps.length === 0) return <Notice tone="safe" text="Everything is now shut, locked and online." />;
    return (
        <RowGroup>
            {gaps.map(({ device, gap }) => (
                <Row
                    key={device.id}
                    icon={gap === 'open' ? 'door-open' : KIND_LOOKS[device.kind].icon}
                    tone="caution"
                    title={`${device.name} ${GAPS[gap]}`}
                    detail={GAP_CONSEQUENCES[gap]}
                />
            ))}
        </RowGroup>
    );
}

/**
 * Asks whatever a change to `mode` needs, in this order: to go ahead despite `gaps`, and then a safety PIN, new or old.
 * The change is sent only `after` any earlier one that is still on its way.
 */
export default function ModeSheet({ home, mode, from = armingOf(home).mode, after, gaps = [], onClose }) {
    const { entryDueAt } = armingOf(home);
    const hasPin = useSelector((state) => selectProfile(state)?.hasSafetyPin);
    // Held, so that the words do not change under the reader when the server has the new mode.
    const [previous] = useState(from);
    const pinStep = (!hasPin && 'newPin') || (isLower(mode, previous) && 'proof');
    const [step, setStep] = useState(gaps.length > 0 ? 'gaps' : pinStep || 'proof');
    const [problem, setProblem] = useState(null);

    const title = changeWords(mode, previous);
    const goAhead = useWrite(async () => {
        await after;
        await setModeUnlessPinNeeded(home, mode, { onSet: onClose, onPinNeeded: () => setStep('proof') });
    }, setProblem);

    async function change(proof) {
        await after;
        await setMode(home, mode, proof);
        onClose();
    }

    async function savePinAndChange(pin) {
        if (!hasPin) await saveSafetyPin(pin);
        await change({ pin });
    }

    const footer = step === 'gaps' && (
        <>
            <Notice text={problem} />
            <Button
                title={gaps.length > 0 ? `${title} anyway` : title}
                busy={goAhead.busy}
                onPress={pinStep ? () => setStep(pinStep) : goAhead.run}
            />
        </>
    );
    return (
        <Sheet open title={step === 'gaps' ? `Before ${MODES[mode]} starts` : title} footer={footer} onClose={onClose}>
            {Boolean(entryDueAt) && <EntryCountdown dueAt={entryDueAt} />}
            {step === 'gaps' && <Gaps gaps={gaps} />}
            {step === 'proof' && !pinStep && (
                <Text ink="inkSoft">This disarms the vehicles that Night has armed, so that you can drive off.</Text>
            )}
            {step === 'proof' && <PinOrFingerprintEntry purpose={title} submit={change} />}
            {step === 'newPin' && (
                <>
                    <Text ink="inkSoft">
                        First choose a safety PIN, so that nobody who picks up your phone can turn it off.
                    </Text>
                    <NewPinEntry save={savePinAndChange} />
                </>
            )}
        </Sheet>
    );
}
