import Button from '../../../components/Button.jsx';
import PersonRow from '../../../components/rows/PersonRow.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';
import Section from '../../../components/Section.jsx';
import EmptyState from '../../../components/states/EmptyState.jsx';
import Status from '../../../components/states/Status.jsx';
import Text from '../../../components/Text.jsx';
import { MAX_CONTACTS } from '../../../functions/shared/contacts.js';
import { displayPhone } from '../../../functions/shared/phone.js';
import { isTextFailing } from '../../../utils/textStatus.js';

/** `onOpen` is given the contact to edit, or nothing to add one. Without it the list can only be read. */
export default function ContactList({ contacts, onOpen }) {
    const add = onOpen && <Button title="Add contact" icon="plus" onPress={onOpen} />;
    if (contacts.length === 0) {
        const text = `An SOS texts up to ${MAX_CONTACTS} people you trust a private link to where you are. They do not need the app.`;
        return (
            <EmptyState icon="account-heart-outline" title="Who should hear your SOS?" text={text}>
                {add}
            </EmptyState>
        );
    }

    return (
        <Section title={`Trusted · ${contacts.length} of ${MAX_CONTACTS}`}>
            <RowGroup>
                {contacts.map((contact) => (
                    <PersonRow
                        key={contact.id}
                        name={contact.name}
                        detail={displayPhone(contact.phone)}
                        {...(onOpen && { onPress: () => onOpen(contact) })}
                    >
                        {isTextFailing(contact.drill?.state) && (
                            <Status tone="caution" words="A test did not reach them" />
                        )}
                    </PersonRow>
                ))}
            </RowGroup>
            {contacts.length < MAX_CONTACTS ? (
                add
            ) : (
                <Text variant="small" ink="inkSoft">
                    {MAX_CONTACTS} is the most. Delete one to add another.
                </Text>
            )}
        </Section>
    );
}
