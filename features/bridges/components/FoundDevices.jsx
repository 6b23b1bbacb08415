import Button from '../../../components/Button.jsx';
import FormSheet from '../../../components/overlays/FormSheet.jsx';
import Row from '../../../components/rows/Row.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';
import Section from '../../../components/Section.jsx';
import Text from '../../../components/Text.jsx';
import { MAX_ADDED_AT_ONCE } from '../../../functions/shared/bridges.js';
import { detailsSchema, DEVICE_KINDS } from '../../../functions/shared/devices.js';
import { useSheetForm } from '../../../hooks/useSheetForm.js';
import { useWrite } from '../../../hooks/useWrite.js';
import { callOwner } from '../../../services/server.js';
import { showToast } from '../../../services/toast.js';
import { inRows } from '../../../utils/inRows.js';
import DetailsFields from '../../devices/components/DetailsFields.jsx';
import { KIND_LOOKS } from '../../devices/constants.js';

async function addDevices(bridge, additions) {
    for (const devices of inRows(additions, MAX_ADDED_AT_ONCE)) {
        await callOwner('bridges.addDevices', { deviceId: bridge.id, devices });
    }
    showToast(additions.length === 1 ? `${additions[0].name} was added.` : `${additions.length} devices were added.`);
}

const detailOf = ({ kind, name, model }) =>
    [...new Set([DEVICE_KINDS[kind].label, model])].filter((words) => words !== name).join(' · ');

/** What a bridge can see that is not in the app yet. */
export default function FoundDevices({ bridge }) {
    const { found } = bridge.bridge;
    const form = useSheetForm({
        schema: detailsSchema,
        valuesOf: ({ name = '' }) => ({ name, place: '' }),
        save: (details, { id }) => addDevices(bridge, [{ ...details, foundId: id }]),
    });
    const addAll = useWrite(() =>
        addDevices(
            bridge,
            found.map(({ id, name }) => ({ foundId: id, name })),
        ),
    );
    const { kind } = form.subject;

    return (
        <>
            {found.length > 0 && (
                <Section title="Found by the bridge">
                    <Text ink="inkSoft">Tap a device to name it and add it.</Text>
                    <RowGroup>
                        {found.map((one) => (
                            <Row
                                key={one.id}
                                icon={KIND_LOOKS[one.kind].icon}
                                title={one.name}
                                detail={detailOf(one)}
                                onPress={() => form.open(one)}
                            />
                        ))}
                    </RowGroup>
                    {found.length > 1 && (
                        <Button title={`Add all ${found.length}`} busy={addAll.busy} onPress={addAll.run} />
                    )}
                </Section>
            )}
            <FormSheet form={form} title={kind ? `Add this ${DEVICE_KINDS[kind].label.toLowerCase()}` : ''}>
                {kind && <DetailsFields form={form} kind={kind} />}
            </FormSheet>
        </>
    );
}
