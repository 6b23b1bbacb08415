import { openURL } from 'expo-linking';

import IconButton from '../../../components/IconButton.jsx';
import PersonRow from '../../../components/rows/PersonRow.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';
import Section from '../../../components/Section.jsx';
import Notice from '../../../components/states/Notice.jsx';
import Status from '../../../components/states/Status.jsx';
import { answerInWords } from '../../../functions/shared/contacts.js';
import { textStatus } from '../../../utils/textStatus.js';

/** What contacts have answered on the link's page. `answers` is as `namesByDeed` gives it. */
export function ContactAnswers({ answers = {} }) {
    const lines = Object.entries(answers).map(([deed, names]) => answerInWords(deed, names));
    return <Notice tone="safe" icon="account-check-outline" title={lines.join('\n')} />;
}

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
