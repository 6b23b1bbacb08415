import { openURL } from 'expo-linking';

import IconButton from '../../../components/IconButton.jsx';
import PersonRow from '../../../components/rows/PersonRow.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';
import Section from '../../../components/Section.jsx';
import Status from '../../../components/states/Status.jsx';
import { textStatus } from '../../../utils/textStatus.js';

export default function ContactsNotified({ title = 'Contacts notified', contacts, unsent }) {
    if (contacts.length === 0) return null;
    return (
        <Section title={title}>
            <RowGroup>
                {contacts.map(({ id, name, phone, state }) => (
                    <PersonRow
                        key={id}
                        name={name}
                        end={
                            <IconButton
                                icon="phone-outline"
                                label={`Call ${name}`}
                                onPress={() => openURL(`tel:${phone}`)}
                            />
                        }
                    >
                        <Status {...textStatus(state, { unsent })} />
                    </PersonRow>
                ))}
            </RowGroup>
        </Section>
    );
}
