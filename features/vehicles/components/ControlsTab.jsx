import { useState } from 'react';

import CommandLog from './CommandLog.jsx';
import Button from '../../../components/Button.jsx';
import Dialog from '../../../components/overlays/Dialog.jsx';
import Row from '../../../components/rows/Row.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';
import Notice from '../../../components/states/Notice.jsx';
import { isEngineCut, isUnderway, mayEngineBeCut, takesCommand } from '../../../functions/shared/engine.js';
import { useNow } from '../../../hooks/useNow.js';
import { callOwner } from '../../../services/server.js';
import { ACTIONS, engineStatus, outcomeOf, requestWords } from '../utils/engineWords.js';

/** What became of the latest command, unless it simply worked. */
function Outcome({ command, onRetry }) {
    const now = useNow();
    const { tone, words, explain } = outcomeOf(command);
    const asked = requestWords(command, now);
    if (isUnderway(command)) return <Notice tone={tone} icon="timer-sand" title={words} text={asked} />;
    if (!explain) return command.isAutomatic ? <Notice title="The cut was called off" text={asked} /> : null;
    return (
        <Notice title={words} text={`${asked} ${explain(command)}`}>
            {onRetry && command.reason === 'noAnswer' && (
                <Button kind="caution" size="small" title="Retry" onPress={onRetry} />
            )}
        </Notice>
    );
}

/** The confirmation that every engine command needs. */
export function EngineDialog({ device, action, onSent, onClose }) {
    const { icon, question, warning, button } = ACTIONS[action];
    return (
        <Dialog
            open
            icon={icon}
            title={question(device.name)}
            text={warning}
            confirm={button}
            onConfirm={() => callOwner('vehicles.commandEngine', { deviceId: device.id, action }).then(onSent)}
            onClose={onClose}
        />
    );
}

export default function ControlsTab({ device }) {
    const [asking, setAsking] = useState(null);
    const { command } = device.vehicle.engine;
    const { tone, words, detail } = engineStatus(device);
    // A restore also calls off a cut that is still waiting for the speed.
    const canRestore = mayEngineBeCut(device) || command?.status === 'checking';
    const buttonFor = (action) => ({
        icon: ACTIONS[action].icon,
        title: ACTIONS[action].button,
        onPress: () => setAsking(action),
    });

    return (
        <>
            <RowGroup>
                <Row
                    icon={ACTIONS[isEngineCut(device) ? 'cut' : 'restore'].icon}
                    tone={tone}
                    title={words}
                    detail={detail}
                    aria-live="polite"
                />
            </RowGroup>
            {command && (
                <Outcome
                    command={command}
                    onRetry={takesCommand(device, command.action) && (() => setAsking(command.action))}
                />
            )}
            {!isEngineCut(device) && takesCommand(device, 'cut') && <Button kind="caution" {...buttonFor('cut')} />}
            {canRestore && <Button kind={mayEngineBeCut(device) ? 'main' : 'plain'} {...buttonFor('restore')} />}
            <CommandLog device={device} />
            {asking && <EngineDialog device={device} action={asking} onClose={() => setAsking(null)} />}
        </>
    );
}
