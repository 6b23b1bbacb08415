import { useSelector } from 'react-redux';

import EngineWarnings from './EngineWarnings.jsx';
import Row from '../../../components/rows/Row.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';
import Notice from '../../../components/states/Notice.jsx';
import Text from '../../../components/Text.jsx';
import { listInWords } from '../../../functions/shared/fields.js';
import { homeName } from '../../../functions/shared/homes.js';
import { selectJoinedHomes, selectOwnHomes } from '../../homes/selectors.js';

const WHAT_GOES = [
    {
        icon: 'shield-home-outline',
        title: 'Your homes and devices',
        detail: 'They stop reporting, and no alarm will reach you.',
    },
    {
        icon: 'lock-outline',
        title: 'Guest PINs and door logs',
        detail: 'Your household’s own fingerprints, cards and PINs will still open your locks.',
    },
    { icon: 'car-outline', title: 'Positions, trips and geofences' },
    {
        icon: 'account-group-outline',
        title: 'Contacts and SOS history',
        detail: 'This includes every link, photo and recording.',
    },
    { icon: 'play-box-multiple-outline', title: 'Saved clips and snapshots' },
];

function HouseholdWarnings() {
    const [own, joined] = [useSelector(selectOwnHomes), useSelector(selectJoinedHomes)];
    const namesOf = (people) => listInWords([...new Set(people.map(({ name }) => name))]);
    const members = own.flatMap(({ people }) => people.slice(1));
    const neighbours = own.flatMap((home) => home.neighbours);
    const whoIsTold = [
        members.length > 0 && `Maigadi tells ${namesOf(members)}.`,
        neighbours.length > 0 && `Tell ${namesOf(neighbours)} yourself.`,
    ].filter(Boolean);
    return (
        <>
            {whoIsTold.length > 0 && (
                <Notice title="Other people will stop getting your alarms" text={whoIsTold.join(' ')} />
            )}
            {joined.length > 0 && (
                <Notice
                    icon="exit-run"
                    title={`You will leave ${listInWords(joined.map((home) => homeName(home)))}`}
                    text="The owner is told. The devices there, any guest PINs that you made, and your name in the history all stay."
                />
            )}
        </>
    );
}

export default function DeletionSummary({ devices }) {
    return (
        <>
            <Text variant="title" level={2}>
                This erases everything
            </Text>
            <Text ink="inkSoft">It cannot be undone. To keep a copy, export your data first.</Text>
            <EngineWarnings devices={devices} />
            <HouseholdWarnings />
            <RowGroup>
                {WHAT_GOES.map((row) => (
                    <Row key={row.title} tone="neutral" {...row} />
                ))}
            </RowGroup>
        </>
    );
}
