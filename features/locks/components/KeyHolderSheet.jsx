import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';

import Button from '../../../components/Button.jsx';
import Field, { TimeField } from '../../../components/fields/Field.jsx';
import WeekdayPicker from '../../../components/fields/WeekdayPicker.jsx';
import FormSheet from '../../../components/overlays/FormSheet.jsx';
import Row from '../../../components/rows/Row.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';
import ToggleRow from '../../../components/rows/ToggleRow.jsx';
import Section from '../../../components/Section.jsx';
import Segments from '../../../components/Segments.jsx';
import Notice from '../../../components/states/Notice.jsx';
import Status from '../../../components/states/Status.jsx';
import Text from '../../../components/Text.jsx';
import { holderOf, isSameKey, KEY_NAMES } from '../../../functions/shared/keyHolders.js';
import { useCramped } from '../../../hooks/responsiveLayout.js';
import { useWrite } from '../../../hooks/useWrite.js';
import { callOwner } from '../../../services/server.js';
import { selectDevice } from '../../devices/slice.js';
import { expectedDraftSchema } from '../hooks/useKeyHolderForm.js';
import { selectKeyHolders } from '../slice.js';
import { expectedSentence, METHOD_ICONS, METHOD_TITLES } from '../utils/keyWords.js';

const WINDOWS = { 180: '3 hours', 360: '6 hours', 720: '12 hours' };
const WINDOW_LABEL = 'How early they might come';

function Alerts({ form }) {
    const { name: typedName, tellsArrival, endsAway, isExpected, expected } = useWatch({ control: form.control });
    const name = typedName.trim() || 'this person';
    const deadline = expected.days.length > 0 && expectedDraftSchema.safeParse(expected).data;
    const setter = (field) => (value) => form.setValue(field, value, { shouldValidate: form.formState.isSubmitted });
    return (
        <>
            <RowGroup>
                <ToggleRow
                    title={`Tell me when ${name} comes in`}
                    value={tellsArrival}
                    onChange={setter('tellsArrival')}
                />
                <ToggleRow
                    title={`Tell me if ${name} has not come in by a set time`}
                    value={isExpected}
                    onChange={setter('isExpected')}
                />
            </RowGroup>
            {isExpected && (
                <>
                    <WeekdayPicker
                        value={expected.days}
                        problem={form.formState.errors.expected?.days?.message}
                        onChange={setter('expected.days')}
                    />
                    <TimeField form={form} name="expected.by" label="Expected by" />
                    <Section title={WINDOW_LABEL}>
                        <Segments
                            label={WINDOW_LABEL}
                            options={WINDOWS}
                            value={String(expected.windowMin)}
                            onChange={(minutes) => setter('expected.windowMin')(Number(minutes))}
                        />
                    </Section>
                    {deadline && <Notice tone="accent" icon="clock-outline" text={expectedSentence(name, deadline)} />}
                </>
            )}
            <RowGroup>
                <ToggleRow
                    title={`Turn Away off when ${name} opens the door`}
                    detail="Away is the alarm for when nobody is home."
                    value={endsAway}
                    onChange={setter('endsAway')}
                />
            </RowGroup>
        </>
    );
}

function KeyRow({ heldKey: { deviceId, method }, onForget }) {
    const lockName = useSelector((state) => selectDevice(state, deviceId)?.name);
    const isBelow = useCramped();
    const label = `Forget the ${KEY_NAMES[method]} for ${lockName}`;
    const forget = <Button kind="quiet" size="small" title="Forget" label={label} onPress={onForget} />;
    return (
        <Row icon={METHOD_ICONS[method]} title={METHOD_TITLES[method]} detail={lockName} end={!isBelow && forget}>
            {isBelow && forget}
        </Row>
    );
}

function HeldKeys({ holder, onForget }) {
    return (
        <Section title="Opens the door with">
            <RowGroup>
                {holder.keys.map((key) => (
                    <KeyRow
                        key={`${key.deviceId} ${key.method} ${key.credentialId}`}
                        heldKey={key}
                        onForget={() => onForget(key)}
                    />
                ))}
            </RowGroup>
            <Text variant="small" ink="inkSoft">
                Forget only takes the name off. It does not stop anybody from opening the door.
            </Text>
        </Section>
    );
}

/** The people who have been named already, narrowed to those whose name begins with what has been typed. */
function KnownPeople({ form, holders, onChoose }) {
    const typed = useWatch({ control: form.control, name: 'name' }).trim().toLowerCase();
    const matches = holders.filter(({ name }) => name.toLowerCase().startsWith(typed));
    if (matches.length === 0) return null;
    return (
        <Section title="Or choose somebody">
            <RowGroup>
                {matches.map(({ id, name }) => (
                    <Row key={id} icon="account-outline" title={name} end={false} onPress={() => onChoose(id)} />
                ))}
            </RowGroup>
        </Section>
    );
}

/** Names whoever holds the key that `form` was opened for, and chooses the alerts about them. */
export default function KeyHolderSheet({ form }) {
    const { key, password } = form.subject;
    const holders = useSelector(selectKeyHolders);
    const holder = holderOf(holders, key);
    const [problem, setProblem] = useState(null);
    const assign = useWrite(async (assigned, holderId) => {
        await callOwner('locks.assignKey', { ...assigned, holderId });
        setProblem(null);
        if (isSameKey(assigned, key)) form.finish();
    }, setProblem);

    const progress = (
        <>
            {assign.busy && <Status tone="accent" words="Saving" />}
            <Notice text={problem} />
        </>
    );
    return (
        <FormSheet form={form} title={(holder ?? password)?.name ?? `Whose ${KEY_NAMES[key.method]} is this?`}>
            <Field form={form} name="name" label="Name" autoCapitalize="words" />
            {!holder && (
                <>
                    {progress}
                    <KnownPeople form={form} holders={holders} onChoose={(id) => assign.run(key, id)} />
                </>
            )}
            <Alerts form={form} />
            {holder && (
                <>
                    <HeldKeys holder={holder} onForget={(held) => assign.run(held, null)} />
                    {progress}
                </>
            )}
        </FormSheet>
    );
}
