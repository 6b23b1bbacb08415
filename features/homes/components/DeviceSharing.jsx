import { memo } from 'react';
import { useSelector } from 'react-redux';

import ChoiceRow from '../../../components/rows/ChoiceRow.jsx';
import Row from '../../../components/rows/Row.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';
import Section from '../../../components/Section.jsx';
import Status from '../../../components/states/Status.jsx';
import { DEVICE_KINDS } from '../../../functions/shared/devices.js';
import { listInWords } from '../../../functions/shared/fields.js';
import { homeIdOf, homeName, shownToOf } from '../../../functions/shared/homes.js';
import { useMay } from '../../../hooks/useMay.js';
import { goTo } from '../../../services/navigation.js';
import { callOwner } from '../../../services/server.js';
import { selectUid } from '../../../services/session.js';
import { selectHomeOfDevice, selectHomesKnown, selectOwnHomes } from '../selectors.js';
import { AUDIENCES, homeRoute, peopleInWords, viewersOf } from '../utils/words.js';

const WHAT_IS_SHARED = {
    cameras: 'Whoever can see it can watch it live. Family can also play its recordings.',
    locks: 'Family can also make guest PINs and read who came in. Staff see only how it is now.',
    detectors: 'Only those who can see it are rung for its alarm.',
    sensors: 'Whoever can see it can tell what it senses now. Family can also change its settings.',
    vehicles:
        'Whoever can see it knows where it is. Family can also read its past trips and use its engine controls. A tracker and its dash cam are shared together.',
};

const groupOf = (device) => DEVICE_KINDS[device.kind].group;

function useViewers(device) {
    const home = useSelector((state) => (selectHomesKnown(state) ? selectHomeOfDevice(state, device) : undefined));
    const uid = useSelector(selectUid);
    return { home, inWords: (shownTo = shownToOf(device)) => peopleInWords(viewersOf(home, { shownTo }), uid) };
}

/** The owner's choice of who is shown a device. */
export const AudienceRow = memo(function AudienceRow({ device, ...row }) {
    const { home, inWords } = useViewers(device);
    if (!home) return null;
    const optionFor = ([shownTo, title]) => [
        shownTo,
        {
            title,
            detail:
                shownTo !== 'owner' &&
                (viewersOf(home, { shownTo }).length > 1 ? inWords(shownTo) : 'Only you, so far'),
        },
    ];
    return (
        <ChoiceRow
            icon="eye-outline"
            title="Who can see it"
            question={`Who can see ${device.name}?`}
            note={WHAT_IS_SHARED[groupOf(device)]}
            options={Object.fromEntries(Object.entries(AUDIENCES).map(optionFor))}
            value={shownToOf(device)}
            save={(shownTo) => callOwner('homes.shareDevice', { deviceId: device.id, shownTo })}
            {...row}
        />
    );
});

/** The owner's rows in a device's settings. */
export function SharingSettings({ device }) {
    const homes = useSelector(selectOwnHomes);
    const together = groupOf(device) === 'vehicles' ? ' A tracker and its dash cam move together.' : '';
    if (homes.length === 0) return null;
    return (
        <RowGroup>
            {homes.length > 1 && (
                <ChoiceRow
                    icon="home-outline"
                    title="Its home"
                    question={`Which home is ${device.name} in?`}
                    note={`Its alarms and its history go to the people of the home that you choose.${together}`}
                    options={Object.fromEntries(homes.map((home) => [home.id, { title: homeName(home) }]))}
                    value={homeIdOf(device)}
                    save={(homeId) => callOwner('homes.moveDevice', { deviceId: device.id, homeId })}
                />
            )}
            <AudienceRow device={device} />
        </RowGroup>
    );
}

/** Says on a vehicle's own screen who can follow it. It shows nothing in a home with no members. */
export function WhoCanSee({ device }) {
    const { home, inWords } = useViewers(device);
    const may = useMay(device);
    if (!(home?.people.length > 1)) return null;
    const icon = viewersOf(home, device).length > 1 ? 'eye-outline' : 'eye-off-outline';
    const row = { icon, title: `${inWords()} can see this vehicle`, detail: null };
    return <RowGroup>{may('manage') ? <AudienceRow device={device} {...row} /> : <Row {...row} />}</RowGroup>;
}

/** Says on a detector's screen who hears of its alarm, and leads to where that is changed. */
export function WhoIsTold({ device }) {
    const { home, inWords } = useViewers(device);
    if (!home) return null;
    const texted = home.neighbours.map(({ name }) => name);
    return (
        <Section title="Who is told of an alarm">
            <RowGroup>
                <Row
                    icon="account-group-outline"
                    title={texted.length > 0 && viewersOf(home, device).length === 1 ? 'You' : inWords()}
                    detail={texted.length > 0 && `And ${listInWords(texted)}, by text`}
                    onPress={goTo(homeRoute(home.id))}
                >
                    {home.people.length + texted.length === 1 && (
                        <Status tone="accent" words="Add your family, a gateman or a neighbour" />
                    )}
                </Row>
            </RowGroup>
        </Section>
    );
}
