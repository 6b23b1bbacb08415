import { useSelector } from 'react-redux';

import PasswordRow from './PasswordRow.jsx';
import Button from '../../../components/Button.jsx';
import Row from '../../../components/rows/Row.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';
import Section from '../../../components/Section.jsx';
import Loading from '../../../components/states/Loading.jsx';
import { offers } from '../../../functions/shared/bridges.js';
import { mayStillOpen } from '../../../functions/shared/locks.js';
import { usePinClock } from '../hooks/usePasswordStatus.js';
import { selectPasswords } from '../selectors.js';
import { verbsFor } from '../utils/passwordStatus.js';

const FOR_SEVERAL = {
    freeze: { icon: 'snowflake', title: 'Freeze several' },
    unfreeze: { icon: 'snowflake-off', title: 'Unfreeze several' },
};

const doubtsThenNewest = (one, other) => other.inDoubt - one.inDoubt || other.createdAt - one.createdAt;

export default function Passwords({ device, openSheet }) {
    const passwords = useSelector((state) => selectPasswords(state, device.id));
    const now = usePinClock(passwords ?? []);
    if (!offers(device, 'guestPins')) return null;
    if (!passwords) return <Loading what="this lock’s guest PINs" />;

    const isPast = (password) =>
        !password.live || password.used || (password.validTo <= now && !mayStillOpen(password, now));
    const current = passwords.filter((password) => !isPast(password)).sort(doubtsThenNewest);
    const past = passwords.filter(isPast).sort(doubtsThenNewest);
    const suitsSeveral = (verb) => current.filter((password) => verbsFor(password, now).includes(verb)).length > 1;
    const drawRow = (password) => <PasswordRow key={password.id} {...{ device, password, openSheet }} />;
    const drawButton = (verb) => (
        <Button
            key={verb}
            kind="plain"
            size="small"
            {...FOR_SEVERAL[verb]}
            onPress={() => openSheet({ name: 'several', verb })}
        />
    );

    return (
        <>
            <Section title="Guest PINs">
                <RowGroup>
                    {current.length === 0 && (
                        <Row
                            icon="dialpad"
                            title="No guest PINs"
                            detail="Let a visitor or a worker in, only on the days you choose."
                        />
                    )}
                    {current.map(drawRow)}
                </RowGroup>
                {Object.keys(FOR_SEVERAL).filter(suitsSeveral).map(drawButton)}
            </Section>
            {past.length > 0 && (
                <Section title="Past guest PINs">
                    <RowGroup>{past.map(drawRow)}</RowGroup>
                </Section>
            )}
        </>
    );
}
