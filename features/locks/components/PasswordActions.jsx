import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { z } from 'zod';

import Button from '../../../components/Button.jsx';
import Field from '../../../components/fields/Field.jsx';
import Sheet from '../../../components/overlays/Sheet.jsx';
import Row from '../../../components/rows/Row.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';
import Notice from '../../../components/states/Notice.jsx';
import Status from '../../../components/states/Status.jsx';
import Text from '../../../components/Text.jsx';
import { nameSchema } from '../../../functions/shared/fields.js';
import { useNow } from '../../../hooks/useNow.js';
import { useSchemaForm } from '../../../hooks/useSchemaForm.js';
import { useWrite } from '../../../hooks/useWrite.js';
import { usePasswordStatus } from '../hooks/usePasswordStatus.js';
import { changePin, freezeOrRevoke } from '../services/changePins.js';
import { verbsFor } from '../utils/passwordStatus.js';

const renameSchema = z.object({ name: nameSchema });

const ACTIONS = {
    rename: { icon: 'pencil-outline', title: 'Rename' },
    extend: { icon: 'calendar-plus', title: 'Extend' },
    alerts: { icon: 'bell-outline', title: 'Arrival alerts' },
    freeze: { icon: 'snowflake', title: 'Freeze' },
    unfreeze: { icon: 'snowflake-off', title: 'Unfreeze' },
    revoke: { icon: 'key-remove', tone: 'caution', title: 'Revoke' },
};

function Rename({ password, onDone }) {
    const form = useSchemaForm({
        schema: renameSchema,
        defaultValues: { name: password.name },
        save: (fields) => changePin('rename', password, fields).then(onDone),
    });
    return (
        <>
            <Field form={form} name="name" label="Guest name" autoCapitalize="words" autoFocus />
            <Notice text={form.problem} />
            <Button title="Save" busy={form.busy} onPress={form.submit} />
        </>
    );
}

/** `sheetOpeners` has a function for each verb that has a sheet of its own, or false to hide that verb. */
export default function PasswordActions({ device, password, sheetOpeners, onClose }) {
    const now = useNow();
    const dispatch = useDispatch();
    const { tone, words, dates } = usePasswordStatus(device, password);
    const [step, setStep] = useState('choose');
    const [problem, setProblem] = useState(null);
    const change = useWrite(async (verb) => {
        if (verb === 'unfreeze') await changePin(verb, password);
        else void freezeOrRevoke(verb, [password], dispatch);
        onClose();
    }, setProblem);

    function choose(verb) {
        setProblem(null);
        if (verb === 'freeze' || verb === 'unfreeze') change.run(verb);
        else if (sheetOpeners[verb]) sheetOpeners[verb]();
        else setStep(verb);
    }

    const verbs = verbsFor(password, now).filter((verb) => sheetOpeners[verb] !== false);
    const drawAction = (verb) => <Row key={verb} {...ACTIONS[verb]} end={false} onPress={() => choose(verb)} />;

    return (
        <Sheet open title={password.name} onClose={onClose}>
            <View>
                {change.busy ? <Status tone="accent" words="Sending" /> : <Status tone={tone} words={words} />}
                <Text variant="small" ink="inkSoft">
                    {dates}
                </Text>
            </View>
            <Notice text={problem} />
            {step === 'choose' && <RowGroup>{verbs.map(drawAction)}</RowGroup>}
            {step === 'choose' && verbs.includes('freeze') && (
                <Text variant="small" ink="inkSoft">
                    You can undo a freeze, but revoking a PIN stops it for good.
                </Text>
            )}
            {step === 'rename' && <Rename password={password} onDone={onClose} />}
            {step === 'revoke' && (
                <>
                    <Text>This PIN stops working once the lock confirms it. You cannot bring it back.</Text>
                    <Button kind="caution" title="Revoke" busy={change.busy} onPress={() => change.run('revoke')} />
                    <Button kind="plain" title="Cancel" onPress={() => setStep('choose')} />
                </>
            )}
        </Sheet>
    );
}
