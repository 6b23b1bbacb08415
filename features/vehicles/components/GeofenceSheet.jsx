import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import GeofenceMap from './GeofenceMap.jsx';
import Button from '../../../components/Button.jsx';
import Field from '../../../components/fields/Field.jsx';
import IconButton from '../../../components/IconButton.jsx';
import FormSheet from '../../../components/overlays/FormSheet.jsx';
import Sheet from '../../../components/overlays/Sheet.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';
import ToggleRow from '../../../components/rows/ToggleRow.jsx';
import Notice from '../../../components/states/Notice.jsx';
import Text from '../../../components/Text.jsx';
import { SPACE } from '../../../constants/theme.js';
import { MAX_RADIUS_M, MIN_RADIUS_M, readMetres } from '../../../functions/shared/geofences.js';
import { useWrite } from '../../../hooks/useWrite.js';

const STEPS_M = [MIN_RADIUS_M, 200, 300, 500, 750, 1000, 2000, 3000, 5000, 10000, 20000, 30000, MAX_RADIUS_M];

function RadiusField({ form }) {
    const metres = () => readMetres(form.getValues('radiusM')) || 0;
    const set = (radiusM) => form.setValue('radiusM', String(radiusM), { shouldValidate: true });
    const shrink = () => set(STEPS_M.findLast((step) => step < metres()) ?? MIN_RADIUS_M);
    const grow = () => set(STEPS_M.find((step) => step > metres()) ?? MAX_RADIUS_M);
    const steppers = (
        <View style={styles.steppers}>
            <IconButton icon="minus" ink="accent" label="Smaller" onPress={shrink} style={styles.stepper} />
            <IconButton icon="plus" ink="accent" label="Larger" onPress={grow} style={styles.stepper} />
        </View>
    );
    return <Field form={form} name="radiusM" label="Radius in metres" inputMode="numeric" end={steppers} />;
}

export function AlertChoice({ form, name, ...row }) {
    const { field } = useController({ control: form.control, name });
    return <ToggleRow {...row} value={field.value} onChange={field.onChange} />;
}

function ConfirmDelete({ device, onDelete, onCancel }) {
    const [problem, setProblem] = useState(null);
    const deletion = useWrite(onDelete, setProblem);
    return (
        <>
            <Text ink="inkSoft">You will no longer hear when {device.name} enters or leaves it.</Text>
            <Notice text={problem} />
            <Button kind="caution" title="Delete" busy={deletion.busy} onPress={deletion.run} />
            <Button kind="plain" title="Cancel" onPress={onCancel} />
        </>
    );
}

export default function GeofenceSheet({ device, editor: { form, remove } }) {
    const { name, isNew } = form.subject;
    const [deleting, setDeleting] = useState(false);
    if (deleting) {
        return (
            <Sheet open title={`Delete ${name}?`} onClose={form.close}>
                <ConfirmDelete device={device} onDelete={remove} onCancel={() => setDeleting(false)} />
            </Sheet>
        );
    }
    const deleteButton = (
        <Button kind="caution" icon="trash-can-outline" title="Delete geofence" onPress={() => setDeleting(true)} />
    );
    return (
        <FormSheet form={form} title={isNew ? 'New geofence' : 'Edit geofence'} actions={!isNew && deleteButton}>
            <Field form={form} name="name" label="Name" placeholder="Home, work or school" autoCapitalize="words" />
            <GeofenceMap device={device} form={form} />
            <RadiusField form={form} />
            <RowGroup>
                <AlertChoice form={form} name="onEnter" title="Alert me when it enters" />
                <AlertChoice form={form} name="onExit" title="Alert me when it exits" />
            </RowGroup>
        </FormSheet>
    );
}

const styles = StyleSheet.create({
    steppers: { flexDirection: 'row', marginRight: -SPACE.lg },
    stepper: { borderWidth: 0 },
});
