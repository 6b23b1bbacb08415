import { useSelector } from 'react-redux';

import PasswordRow from './PasswordRow.jsx';
import Row from '../../../components/rows/Row.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';
import Section from '../../../components/Section.jsx';
import Loading from '../../../components/states/Loading.jsx';
import { useNow } from '../../../hooks/useNow.js';
import { selectPasswords } from '../selectors.js';

const doubtsThenNewest = (one, other) => other.inDoubt - one.inDoubt || other.createdAt - one.createdAt;

export default function Passwords({ device, sheets: { digits, open } }) {
    const passwords = useSelector((state) => selectPasswords(state, device.id));
    const now = useNow();
    if (!passwords) return <Loading what="this lock’s guest PINs" />;

    const isPast = (password) => !password.live || password.validTo <= now;
    const current = passwords.filter((password) => !isPast(password)).sort(doubtsThenNewest);
    const past = passwords.filter(isPast).sort(doubtsThenNewest);
    const drawRow = (password) => (
        <PasswordRow
            key={password.id}
            device={device}
            password={password}
            onOpen={() => open('actions', password.id)}
            onReveal={digits[password.id] && (() => open('reveal', password.id))}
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
            </Section>
            {past.length > 0 && (
                <Section title="Past">
                    <RowGroup>{past.map(drawRow)}</RowGroup>
                </Section>
            )}
        </>
    );
}
