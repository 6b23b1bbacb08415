import { useSelector } from 'react-redux';

import { HomeDetails } from './HomeDetails.jsx';
import HomeSheet, { useHomeForm } from './HomeSheet.jsx';
import Invitations from './Invitations.jsx';
import Button from '../../../components/Button.jsx';
import Row from '../../../components/rows/Row.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';
import Screen from '../../../components/screen/Screen.jsx';
import Loading from '../../../components/states/Loading.jsx';
import OfflineNotice from '../../../components/states/OfflineNotice.jsx';
import { homeName, MAX_HOMES, roleIn, ROLES } from '../../../functions/shared/homes.js';
import { goTo } from '../../../services/navigation.js';
import { callOwner } from '../../../services/server.js';
import { selectUid } from '../../../services/session.js';
import { showToast } from '../../../services/toast.js';
import { selectDevicesIn, selectHomes, selectHomesKnown, selectOwnHomes } from '../selectors.js';
import { selectHomesUpdatedAt } from '../slice.js';
import { homeRoute } from '../utils/words.js';

function HomeRow({ home }) {
    const role = roleIn(home, useSelector(selectUid));
    const deviceCount = useSelector((state) => selectDevicesIn(state, home.id).length);
    const facts = [
        ROLES[role],
        `${deviceCount} ${deviceCount === 1 ? 'device' : 'devices'}`,
        home.people.length > 1 && `${home.people.length} people`,
    ];
    return (
        <Row
            icon={role === 'owner' ? 'home-outline' : 'home-account'}
            title={homeName(home)}
            detail={facts.filter(Boolean).join(' · ')}
            onPress={goTo(homeRoute(home.id))}
        />
    );
}

function AddHome({ shown }) {
    const own = useSelector(selectOwnHomes);
    // Every account has a first home. If that one is still unused and hidden, adding a home fills it in instead.
    const unused = own.find((home) => !shown.includes(home));
    const form = useHomeForm(async (details) => {
        await (unused ? callOwner('homes.save', { ...details, homeId: unused.id }) : callOwner('homes.add', details));
        showToast(`${details.name} was added.`);
    });
    const title = unused ? 'Add a home of your own' : 'Add another home';
    return (
        <>
            {own.length < MAX_HOMES && (
                <Button
                    kind={shown.length > 1 ? 'plain' : 'quiet'}
                    icon="home-plus-outline"
                    title={title}
                    onPress={form.open}
                />
            )}
            <HomeSheet form={form} title="New home" />
        </>
    );
}

/** The list of this person's homes. With only one there is nothing to choose, so it shows that home. */
export default function HomesScreen() {
    const homes = useSelector(selectHomes);
    const known = useSelector(selectHomesKnown);
    const updatedAt = useSelector(selectHomesUpdatedAt);
    const title = homes.length > 1 ? 'Homes and people' : 'Home and people';

    if (!known) {
        return (
            <Screen title={title}>
                <Loading what="your home" />
            </Screen>
        );
    }
    return (
        <Screen title={title}>
            <OfflineNotice updatedAt={updatedAt} />
            <Invitations />
            {homes.length === 1 ? (
                <HomeDetails home={homes[0]} />
            ) : (
                <RowGroup>
                    {homes.map((home) => (
                        <HomeRow key={home.id} home={home} />
                    ))}
                </RowGroup>
            )}
            <AddHome shown={homes} />
        </Screen>
    );
}
