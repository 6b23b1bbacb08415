import { useSelector } from 'react-redux';

import PasswordRow from './PasswordRow.jsx';
import EmptyState from '../../../components/EmptyState.jsx';
import Loading from '../../../components/Loading.jsx';
import RowGroup from '../../../components/RowGroup.jsx';
import Section from '../../../components/Section.jsx';
import { useNow } from '../../../hooks/useNow.js';
import { selectLock } from '../slice.js';

const doubtsThenNewest = (one, other) => other.inDoubt - one.inDoubt || other.createdAt - one.createdAt;

export default function Passwords({ device, sheets: { digits, open, asShown } }) {
    const passwords = useSelector((state) => selectLock(state, device.id).passwords);
    const now = useNow();
    if (!passwords) return <Loading what="this lock’s passwords" />;
    if (passwords.length === 0) {
        const text = 'Give a visitor or a worker a PIN that opens the door only on the days you choose.';
        return <EmptyState icon="dialpad" title="No guest PINs" text={text} />;
    }

    const sorted = passwords.map(asShown).sort(doubtsThenNewest);
    const isPast = (password) => !password.live || password.validTo <= now;
    const groups = { Passwords: sorted.filter((password) => !isPast(password)), Past: sorted.filter(isPast) };
    const drawRow = (password) => (
        <PasswordRow
            key={password.id}
            device={device}
            password={password}
            onOpen={() => open('actions', password.id)}
            onReveal={digits[password.id] && (() => open('reveal', password.id))}
        />
    );

    return Object.entries(groups)
        .filter(([, members]) => members.length > 0)
        .map(([title, members]) => (
            <Section key={title} title={title}>
                <RowGroup>{members.map(drawRow)}</RowGroup>
            </Section>
        ));
}
