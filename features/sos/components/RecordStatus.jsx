import { openURL } from 'expo-linking';
import { useSelector } from 'react-redux';

import IconButton from '../../../components/IconButton.jsx';
import PersonRow from '../../../components/rows/PersonRow.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';
import Section from '../../../components/Section.jsx';
import EmptyState from '../../../components/states/EmptyState.jsx';
import Loading from '../../../components/states/Loading.jsx';
import Notice from '../../../components/states/Notice.jsx';
import Status from '../../../components/states/Status.jsx';
import { answerInWords } from '../../../functions/shared/contacts.js';
import { selectOffline } from '../../../services/connection.js';
import { textStatus } from '../../../utils/textStatus.js';

/** The phone keeps no copy of the server's SOS records, so this says when `what` is still to come or may be stale. */
export default function RecordStatus({ what, loaded }) {
    if (!useSelector(selectOffline)) return loaded ? null : <Loading what={what} />;
    if (loaded) return <Notice icon="cloud-off-outline" title="Offline" text="Things may have changed." />;
    return (
        <EmptyState
            icon="cloud-off-outline"
            tone="neutral"
            title={`Connect to see ${what}`}
            text="It is kept online, so that losing a phone does not lose it."
        />
    );
}

/** What contacts have answered on the link's page. `answers` is as `namesByDeed` gives it. */
export function ContactAnswers({ answers = {} }) {
    const lines = Object.entries(answers).map(([deed, names]) => answerInWords(deed, names));
    return <Notice tone="safe" icon="account-check-outline" title={lines.join('\n')} />;
}

export function ContactsNotified({ title = 'Contacts notified', contacts, unsent }) {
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
