import { router } from 'expo-router';
import { useState } from 'react';

import Button from '../../../components/Button.jsx';
import Icon from '../../../components/Icon.jsx';
import Sheet from '../../../components/overlays/Sheet.jsx';
import PersonRow from '../../../components/rows/PersonRow.jsx';
import Row from '../../../components/rows/Row.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';
import Section from '../../../components/Section.jsx';
import Loading from '../../../components/states/Loading.jsx';
import Notice from '../../../components/states/Notice.jsx';
import Status from '../../../components/states/Status.jsx';
import Text from '../../../components/Text.jsx';
import { displayPhone } from '../../../functions/shared/phone.js';
import { useSetting } from '../../../hooks/useSetting.js';
import { callOwner } from '../../../services/server.js';

function choiceStatus(neighbourId, contacts) {
    if (!neighbourId) return { tone: 'neutral', words: 'Nobody chosen' };
    const name = contacts ? contacts.find(({ id }) => id === neighbourId)?.name : 'A contact';
    if (!name) return { tone: 'caution', words: 'That contact was deleted' };
    return { tone: 'accent', words: `${name}, after 2 minutes` };
}

/** Who is texted when nobody sees this detector's alarm. `contacts` is null until they are known. */
export default function NeighbourChoice({ device, contacts }) {
    const [open, setOpen] = useState(false);
    const [problem, setProblem] = useState(null);
    const { neighbourId } = device.detector;
    const hasChoice = Boolean(contacts && (contacts.length || neighbourId));

    function close() {
        setOpen(false);
        setProblem(null);
    }

    function addContact() {
        close();
        router.dismissTo('/contacts');
    }

    const neighbour = useSetting(
        neighbourId,
        (contactId) => callOwner('detectors.setNeighbour', { deviceId: device.id, contactId }),
        setProblem,
    );

    function radioFor(id) {
        const chosen = id === neighbour.value;
        const end = <Icon name={chosen ? 'radiobox-marked' : 'radiobox-blank'} ink="accent" />;
        return {
            role: 'radio',
            'aria-checked': chosen,
            end,
            onPress: async () => (await neighbour.choose(id)) && close(),
        };
    }

    return (
        <Section title="If you miss an alarm">
            <RowGroup>
                <Row icon="home-group" title="Text a neighbour" onPress={() => setOpen(true)}>
                    <Status {...choiceStatus(neighbourId, contacts)} />
                </Row>
            </RowGroup>
            <Sheet open={open} title="Who is nearby?" onClose={close}>
                <Text ink="inkSoft">
                    Choose a contact to be texted the place and your number when nobody sees an alarm in 2&nbsp;minutes.
                    Ask them first.
                </Text>
                {!contacts && <Loading what="your contacts" />}
                {hasChoice && (
                    <RowGroup>
                        {contacts.map(({ id, name, phone }) => (
                            <PersonRow key={id} name={name} detail={displayPhone(phone)} {...radioFor(id)} />
                        ))}
                        <Row icon="account-off-outline" tone="neutral" title="Nobody" {...radioFor(null)} />
                    </RowGroup>
                )}
                {neighbour.busy ? <Status tone="neutral" words="Saving" /> : <Notice text={problem} />}
                {contacts?.length === 0 && <Button title="Add a contact" icon="plus" onPress={addContact} />}
            </Sheet>
        </Section>
    );
}
