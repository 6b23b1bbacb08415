import { useState } from 'react';

import { RemoveMemberDialog, useMembershipEnding } from './EndMembership.jsx';
import RoleChoice from './RoleChoice.jsx';
import Button from '../../../components/Button.jsx';
import Sheet from '../../../components/overlays/Sheet.jsx';
import SafetyPinEntry from '../../../components/safetyPin/SafetyPinEntry.jsx';
import Notice from '../../../components/states/Notice.jsx';
import Text from '../../../components/Text.jsx';
import { displayPhone } from '../../../functions/shared/phone.js';
import { useWrite } from '../../../hooks/useWrite.js';
import { callOwner } from '../../../services/server.js';
import { callNumber } from '../../../services/systemApps.js';
import { showToast } from '../../../services/toast.js';
import { ROLE_MEANINGS } from '../utils/words.js';

/** What the owner can do about one member: call them, change their role or remove them. */
export default function MemberSheet({ home, member, onClose }) {
    const [newRole, setNewRole] = useState(null);
    const [problem, setProblem] = useState(null);
    const removal = useMembershipEnding(home, setProblem);
    const calling = useWrite(() => callNumber(member.phone), setProblem, { local: true });

    async function saveRole(pin) {
        await callOwner('homes.setRole', { homeId: home.id, memberId: member.id, role: newRole, pin });
        onClose();
        showToast(`${member.name} is now ${newRole}.`);
    }

    if (removal.ending) return <RemoveMemberDialog ending={{ ...removal.ending, close: onClose }} />;
    if (newRole) {
        return (
            <Sheet key="pin" open title={`Make ${member.name} ${newRole}?`} onClose={() => setNewRole(null)}>
                <Text ink="inkSoft">{ROLE_MEANINGS[newRole]}</Text>
                <SafetyPinEntry prompt="Type your safety PIN to change it" submit={saveRole} />
            </Sheet>
        );
    }
    return (
        <Sheet open title={member.name} onClose={onClose}>
            <RoleChoice home={home} value={member.role} onChange={(role) => role !== member.role && setNewRole(role)} />
            <Notice text={problem} />
            <Button
                kind="plain"
                icon="phone-outline"
                title={`Call ${displayPhone(member.phone)}`}
                onPress={calling.run}
            />
            <Button
                kind="caution"
                icon="account-remove-outline"
                title="Remove from this home"
                busy={removal.busy}
                onPress={() => removal.ask(member)}
            />
        </Sheet>
    );
}
