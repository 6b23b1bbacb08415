import { where } from 'firebase/firestore';
import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';

import InviteSheet, { useInviteForm } from './InviteSheet.jsx';
import MemberSheet from './MemberSheet.jsx';
import Button from '../../../components/Button.jsx';
import Icon from '../../../components/Icon.jsx';
import Dialog from '../../../components/overlays/Dialog.jsx';
import PersonRow from '../../../components/rows/PersonRow.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';
import Section from '../../../components/Section.jsx';
import Status from '../../../components/states/Status.jsx';
import Text from '../../../components/Text.jsx';
import { MAX_PEOPLE, ROLES } from '../../../functions/shared/homes.js';
import { displayPhone } from '../../../functions/shared/phone.js';
import { formatLagos } from '../../../functions/shared/time.js';
import { useLiveList } from '../../../hooks/useLiveData.js';
import { useNow } from '../../../hooks/useNow.js';
import { useWrite } from '../../../hooks/useWrite.js';
import { callOwner } from '../../../services/server.js';
import { selectUid } from '../../../services/session.js';
import { callNumber } from '../../../services/systemApps.js';
import { nameAndNumber } from '../utils/words.js';

const roleAndNumber = ({ role, phone }) => `${ROLES[role]} · ${displayPhone(phone)}`;

/** A row that rings the person when it is tapped. */
export function CallRow({ name, phone, detail }) {
    const calling = useWrite(() => callNumber(phone), undefined, { local: true });
    const end = <Icon name="phone-outline" ink="accent" />;
    return <PersonRow name={name} detail={detail} accessibilityHint="Calls them" end={end} onPress={calling.run} />;
}

/** A member's view of who else is in the home. */
export function PeopleList({ home }) {
    const uid = useSelector(selectUid);
    const drawPerson = (person) =>
        person.id === uid ? (
            <PersonRow key={person.id} name={`${person.name} (you)`} detail={roleAndNumber(person)} />
        ) : (
            <CallRow
                key={person.id}
                name={person.name || 'The owner'}
                phone={person.phone}
                detail={roleAndNumber(person)}
            />
        );
    return (
        <Section title="People">
            <RowGroup>{home.people.map(drawPerson)}</RowGroup>
        </Section>
    );
}

/** The open invitations to a home. They are not kept on the phone, so there are none until the server answers. */
function useSentInvitations({ id, ownerId, people }) {
    const now = useNow();
    const ownOnly = useMemo(() => [where('ownerId', '==', ownerId)], [ownerId]);
    const isOpen = ({ homeId, expiresAt, phone }) =>
        homeId === id && expiresAt > now && !people.some((person) => person.phone === phone);
    return (useLiveList('invitations', ownOnly) ?? []).filter(isOpen);
}

/** The owner's view: the members, those who are invited, and the way to invite more. */
export default function People({ home }) {
    const [owner, ...members] = home.people;
    const invitations = useSentInvitations(home);
    const form = useInviteForm(home);
    const [openId, setOpenId] = useState(null);
    const close = () => setOpenId(null);
    const [member, invitation] = [members, invitations].map((list) => list.find(({ id }) => id === openId));
    const count = home.people.length + invitations.length;

    function inviteAgain() {
        close();
        form.open(invitation);
    }

    const drawPerson = (person, status) => (
        <PersonRow
            key={person.id}
            name={person.name}
            detail={roleAndNumber(person)}
            onPress={() => setOpenId(person.id)}
        >
            {status}
        </PersonRow>
    );

    return (
        <Section title={count > 1 ? `People · ${count} of ${MAX_PEOPLE}` : 'People'}>
            <Text variant="small" ink="inkSoft">
                An alarm rings the phones of everybody here who can see that device. Each person keeps their own SOS,
                contacts and safety PIN.
            </Text>
            <RowGroup>
                <PersonRow name={owner.name ? `${owner.name} (you)` : 'You'} detail={roleAndNumber(owner)} />
                {members.map((person) => drawPerson(person))}
                {invitations.map((person) => drawPerson(person, <Status tone="accent" words="Has not accepted yet" />))}
            </RowGroup>
            {count < MAX_PEOPLE ? (
                <Button
                    icon="account-plus-outline"
                    title="Invite somebody"
                    onPress={() => form.open({ isNew: true })}
                />
            ) : (
                <Text variant="small" ink="inkSoft">
                    A home holds {MAX_PEOPLE} people. Remove one to invite another.
                </Text>
            )}
            {form.isOpen && <InviteSheet home={home} form={form} />}
            {member && <MemberSheet home={home} member={member} onClose={close} />}
            {invitation && (
                <Dialog
                    open
                    icon="email-outline"
                    title={`Waiting for ${invitation.name}`}
                    text={`${nameAndNumber(invitation)} gets no alarms and sees nothing until they accept. The invitation runs out on ${formatLagos(invitation.expiresAt, 'd MMM')}.`}
                    confirm="Withdraw invitation"
                    cancel="Keep waiting"
                    onConfirm={() => callOwner('homes.cancelInvitation', { homeId: home.id, phone: invitation.phone })}
                    onClose={close}
                >
                    <Button kind="plain" title="Send it again" onPress={inviteAgain} />
                </Dialog>
            )}
        </Section>
    );
}
