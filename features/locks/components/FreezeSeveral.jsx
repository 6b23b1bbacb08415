import { useState } from 'react';
import { useDispatch } from 'react-redux';

import Button from '../../../components/Button.jsx';
import Sheet from '../../../components/overlays/Sheet.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';
import ToggleRow from '../../../components/rows/ToggleRow.jsx';
import Notice from '../../../components/states/Notice.jsx';
import Text from '../../../components/Text.jsx';
import { useNow } from '../../../hooks/useNow.js';
import { useWrite } from '../../../hooks/useWrite.js';
import { changePins, freezeOrRevoke } from '../services/changePins.js';
import { verbsFor } from '../utils/passwordStatus.js';
import { remainingWords } from '../utils/validity.js';

// Only the PINs that were frozen last are suggested for unfreezing. Otherwise an owner who is back from a trip would
// also let in a guest whom they had frozen earlier for another reason.
function frozenLast(passwords) {
    const latest = Math.max(...passwords.map(({ barredAt }) => barredAt));
    return passwords.filter(({ barredAt }) => barredAt === latest);
}

const VERBS = {
    freeze: {
        title: 'Freeze',
        text: 'Going away? Once the lock confirms it, the PINs that you choose stop opening this door until you unfreeze them.',
        suggest: (passwords) => passwords,
    },
    unfreeze: {
        title: 'Unfreeze',
        text: 'Once the lock confirms it, the PINs that you choose open this door again, with the same digits.',
        suggest: frozenLast,
    },
};

/** Freezes or unfreezes any of a lock's PINs in one step. */
export default function FreezeSeveral({ verb, passwords, onClose }) {
    const { title, text, suggest } = VERBS[verb];
    const now = useNow();
    const dispatch = useDispatch();
    const candidates = passwords.filter((password) => verbsFor(password, now).includes(verb));
    const [ids, setIds] = useState(() => suggest(candidates).map(({ id }) => id));
    const [problem, setProblem] = useState(null);
    const chosen = candidates.filter(({ id }) => ids.includes(id));
    const change = useWrite(async () => {
        if (verb === 'unfreeze') await changePins(verb, chosen);
        else void freezeOrRevoke(verb, chosen, dispatch);
        onClose();
    }, setProblem);

    const footer = chosen.length > 0 && (
        <>
            <Notice text={problem} />
            <Button
                title={`${title} ${chosen.length} ${chosen.length === 1 ? 'PIN' : 'PINs'}`}
                busy={change.busy}
                onPress={change.run}
            />
        </>
    );
    return (
        <Sheet open title={`${title} several PINs`} footer={footer} onClose={onClose}>
            <Text ink="inkSoft">{text}</Text>
            <RowGroup>
                {candidates
                    .sort((one, other) => other.createdAt - one.createdAt)
                    .map(({ id, ...password }) => (
                        <ToggleRow
                            key={id}
                            title={password.name}
                            detail={remainingWords(password, now)}
                            value={ids.includes(id)}
                            onChange={(on) => setIds(on ? [...ids, id] : ids.filter((other) => other !== id))}
                        />
                    ))}
            </RowGroup>
        </Sheet>
    );
}
