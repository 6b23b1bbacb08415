import EngineWarnings from './EngineWarnings.jsx';
import Row from '../../../components/rows/Row.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';
import Text from '../../../components/Text.jsx';

const WHAT_GOES = [
    { icon: 'shield-home-outline', title: 'Your devices', detail: 'They stop reporting, and no alarm will reach you.' },
    {
        icon: 'lock-outline',
        title: 'Guest PINs and door logs',
        detail: 'Your household’s own fingerprints, cards and PINs will still open your locks.',
    },
    { icon: 'car-outline', title: 'Positions, trips and geofences' },
    {
        icon: 'account-group-outline',
        title: 'Contacts and SOS history',
        detail: 'With every link, photo and recording.',
    },
    { icon: 'play-box-multiple-outline', title: 'Saved clips and snapshots' },
];

export default function DeletionSummary({ devices }) {
    return (
        <>
            <Text variant="title" level={2}>
                This erases everything
            </Text>
            <Text ink="inkSoft">It cannot be undone. To keep a copy, export your data first.</Text>
            <EngineWarnings devices={devices} />
            <RowGroup>
                {WHAT_GOES.map((row) => (
                    <Row key={row.title} tone="neutral" {...row} />
                ))}
            </RowGroup>
        </>
    );
}
