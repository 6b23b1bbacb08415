import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import ContactSheet, { useContactForm } from './ContactSheet.jsx';
import DrillSheet from './DrillSheet.jsx';
import SosReadiness, { ALL_STEPS } from './SosReadiness.jsx';
import Button from '../../../components/Button.jsx';
import Card from '../../../components/Card.jsx';
import GridRow from '../../../components/GridRow.jsx';
import Icon from '../../../components/Icon.jsx';
import Dialog from '../../../components/overlays/Dialog.jsx';
import PersonRow from '../../../components/rows/PersonRow.jsx';
import Row from '../../../components/rows/Row.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';
import Screen from '../../../components/screen/Screen.jsx';
import Section from '../../../components/Section.jsx';
import EmptyState from '../../../components/states/EmptyState.jsx';
import Loading from '../../../components/states/Loading.jsx';
import Notice from '../../../components/states/Notice.jsx';
import OfflineNotice from '../../../components/states/OfflineNotice.jsx';
import Status from '../../../components/states/Status.jsx';
import Text from '../../../components/Text.jsx';
import { SPACE } from '../../../constants/theme.js';
import { MAX_CONTACTS } from '../../../functions/shared/contacts.js';
import { displayPhone } from '../../../functions/shared/phone.js';
import { selectDiscreetSos } from '../../../services/discreetSos.js';
import { goTo } from '../../../services/navigation.js';
import { callOwner } from '../../../services/server.js';
import { isTextFailing } from '../../../utils/textStatus.js';
import { contactsSlice } from '../slice.js';

/** `onOpen` is given the contact to edit, or nothing to add one. Without it the list can only be read. */
function ContactList({ contacts, onOpen }) {
    const add = onOpen && <Button title="Add contact" icon="plus" onPress={onOpen} />;
    if (contacts.length === 0) {
        const text = `Add up to ${MAX_CONTACTS} people you trust. An SOS texts them a private link to where you are. They do not need the app.`;
        return (
            <EmptyState icon="account-heart-outline" title="Who should hear your SOS?" text={text}>
                {add}
            </EmptyState>
        );
    }

    return (
        <Section title={`Trusted contacts · ${contacts.length} of ${MAX_CONTACTS}`}>
            <RowGroup>
                {contacts.map((contact) => (
                    <PersonRow
                        key={contact.id}
                        name={contact.name}
                        detail={displayPhone(contact.phone)}
                        {...(onOpen && { onPress: () => onOpen(contact) })}
                    >
                        {isTextFailing(contact.drill?.state) && (
                            <Status tone="caution" words="Your SOS test may not have reached them" />
                        )}
                    </PersonRow>
                ))}
            </RowGroup>
            {contacts.length < MAX_CONTACTS ? (
                add
            ) : (
                <Text variant="small" ink="inkSoft">
                    You can have up to {MAX_CONTACTS} contacts. Delete one to add another.
                </Text>
            )}
        </Section>
    );
}

function Shortcut({ icon, title, route }) {
    return (
        <Card onPress={goTo(route)} style={styles.shortcut}>
            <Icon name={icon} ink="accent" />
            <Text variant="smallStrong" centred>
                {title}
            </Text>
        </Card>
    );
}

function SosTools({ hasContacts }) {
    return (
        <View style={styles.tools}>
            {hasContacts && (
                <RowGroup>
                    <Row
                        icon="timer-outline"
                        title="Check-in"
                        detail="Set a time. If you have not checked in by then, your contacts are texted."
                        onPress={goTo('/check-in')}
                    />
                </RowGroup>
            )}
            <GridRow columns={2}>
                <Shortcut icon="tune-variant" title="SOS options" route="/sos-options" />
                <Shortcut icon="history" title="SOS history" route="/sos-history" />
            </GridRow>
        </View>
    );
}

/**
 * The one place for the contacts, check-in, and every SOS option and record. `fixedDuring` names what is underway that
 * depends on the contacts, if anything is.
 */
export default function ContactsScreen({ fixedDuring }) {
    const { list, updatedAt } = useSelector(contactsSlice.selectSlice);
    const discreet = useSelector(selectDiscreetSos);
    const [showing, setShowing] = useState(null);
    const [steps, setSteps] = useState([]);
    const close = () => setShowing(null);
    const form = useContactForm(list, () => setSteps(ALL_STEPS));
    const open = (contact) => (contact ? form.open(contact) : form.add());
    const mayPrepare = list.length > 0 && !fixedDuring;

    function askToDelete() {
        form.close();
        setShowing('delete');
    }

    return (
        <Screen docked title="Contacts and SOS">
            <OfflineNotice updatedAt={updatedAt} />
            {fixedDuring && !discreet && (
                <Notice tone="neutral" icon="lock-outline" text={`Contacts cannot be changed during ${fixedDuring}.`} />
            )}
            {list.length > 0 && <SosTools hasContacts />}
            {updatedAt ? (
                <ContactList contacts={list} onOpen={fixedDuring ? null : open} />
            ) : (
                <Loading what="your contacts" />
            )}
            {mayPrepare && (
                <RowGroup>
                    <Row
                        icon="message-check-outline"
                        title="Send a test"
                        detail="Check that each contact gets your texts."
                        onPress={() => setShowing('drill')}
                    />
                </RowGroup>
            )}
            {mayPrepare && <SosReadiness steps={steps} onSteps={setSteps} />}
            {list.length === 0 && <SosTools />}
            {showing === 'drill' && <DrillSheet contacts={list} onClose={close} />}
            {form.isOpen && <ContactSheet form={form} onDelete={askToDelete} />}
            <Dialog
                open={showing === 'delete'}
                icon="account-remove-outline"
                title={`Delete ${form.subject.name}?`}
                text={
                    list.some(({ id }) => id !== form.subject.id)
                        ? 'They will no longer hear of your SOS.'
                        : 'SOS will not work until you add someone else.'
                }
                confirm="Delete"
                onConfirm={() => callOwner('contacts.remove', { id: form.subject.id })}
                onClose={close}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    tools: { gap: SPACE.md },
    shortcut: { flexGrow: 1, alignItems: 'center', gap: SPACE.xs, padding: SPACE.md },
});
