import { useState } from 'react';
import { useSelector } from 'react-redux';

import ContactList from './ContactList.jsx';
import ContactSheet from './ContactSheet.jsx';
import DrillSheet from './DrillSheet.jsx';
import SosReadiness, { ALL_STEPS } from './SosReadiness.jsx';
import SosTools from './SosTools.jsx';
import Dialog from '../../../components/overlays/Dialog.jsx';
import Screen from '../../../components/screen/Screen.jsx';
import Loading from '../../../components/states/Loading.jsx';
import Notice from '../../../components/states/Notice.jsx';
import OfflineNotice from '../../../components/states/OfflineNotice.jsx';
import { callOwner } from '../../../services/server.js';
import { useContactForm } from '../hooks/useContactForm.js';
import { contactsSlice } from '../slice.js';

/** `fixedDuring` names what is underway that depends on the contacts, if anything is. */
export default function ContactsScreen({ fixedDuring }) {
    const { list, updatedAt } = useSelector(contactsSlice.selectSlice);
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
        <Screen docked title="Contacts">
            <OfflineNotice updatedAt={updatedAt} />
            {fixedDuring && (
                <Notice tone="neutral" icon="lock-outline" text={`Contacts cannot be changed during ${fixedDuring}.`} />
            )}
            {updatedAt ? (
                <ContactList contacts={list} onOpen={fixedDuring ? null : open} />
            ) : (
                <Loading what="your contacts" />
            )}
            {mayPrepare && <SosReadiness steps={steps} onSteps={setSteps} />}
            <SosTools hasContacts={list.length > 0} onDrill={mayPrepare && (() => setShowing('drill'))} />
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
