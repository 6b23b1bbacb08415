import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import { AudienceRow } from './DeviceSharing.jsx';
import { LeaveHomeDialog, useMembershipEnding } from './EndMembership.jsx';
import HomeSheet, { useHomeForm } from './HomeSheet.jsx';
import Neighbours, { NeighbourList } from './Neighbours.jsx';
import People, { CallRow, PeopleList } from './People.jsx';
import Button from '../../../components/Button.jsx';
import Dialog from '../../../components/overlays/Dialog.jsx';
import Row from '../../../components/rows/Row.jsx';
import RowGroup from '../../../components/rows/RowGroup.jsx';
import Screen from '../../../components/screen/Screen.jsx';
import Section from '../../../components/Section.jsx';
import EmptyState from '../../../components/states/EmptyState.jsx';
import Loading from '../../../components/states/Loading.jsx';
import OfflineNotice from '../../../components/states/OfflineNotice.jsx';
import Text from '../../../components/Text.jsx';
import { homeName } from '../../../functions/shared/homes.js';
import { displayPhone } from '../../../functions/shared/phone.js';
import { callOwner } from '../../../services/server.js';
import { selectUid } from '../../../services/session.js';
import { showToast } from '../../../services/toast.js';
import { KIND_LOOKS } from '../../devices/constants.js';
import { selectDevicesIn, selectHome, selectHomesKnown } from '../selectors.js';
import { selectHomesUpdatedAt } from '../slice.js';
import { nameAndNumber } from '../utils/words.js';

function SharedDevices({ home }) {
    const devices = useSelector((state) => selectDevicesIn(state, home.id));
    if (devices.length === 0) return null;
    return (
        <Section title="Who can see each device">
            <RowGroup>
                {devices.map((device) => (
                    <AudienceRow
                        key={device.id}
                        device={device}
                        icon={KIND_LOOKS[device.kind].icon}
                        title={device.name}
                    />
                ))}
            </RowGroup>
        </Section>
    );
}

function DeleteHome({ home }) {
    const [asking, setAsking] = useState(false);
    const hasDevices = useSelector((state) => selectDevicesIn(state, home.id).length > 0);

    async function remove() {
        await callOwner('homes.remove', { homeId: home.id });
        showToast(`${homeName(home)} was deleted.`);
    }

    if (hasDevices) {
        return (
            <Text variant="small" ink="inkSoft" centred>
                To delete this home, first move or remove its devices.
            </Text>
        );
    }
    return (
        <>
            <Button kind="caution" icon="trash-can-outline" title="Delete this home" onPress={() => setAsking(true)} />
            <Dialog
                open={asking}
                icon="trash-can-outline"
                title={`Delete ${homeName(home)}?`}
                text="Its address and its lists of people are erased. Any members are told."
                confirm="Delete"
                onConfirm={remove}
                onClose={() => setAsking(false)}
            />
        </>
    );
}

function OwnHome({ home }) {
    const { id, ownerId, name, address, contact } = home;
    const form = useHomeForm((details) => callOwner('homes.save', { ...details, homeId: id }), home);
    return (
        <>
            <RowGroup>
                <Row
                    icon="home-edit-outline"
                    title={name || 'Name this home'}
                    detail={address || 'Add its address, and somebody to call there'}
                    onPress={form.open}
                >
                    {contact && <Text variant="small">Person to call in an alarm: {nameAndNumber(contact)}</Text>}
                </Row>
            </RowGroup>
            <People home={home} />
            <Neighbours home={home} />
            <SharedDevices home={home} />
            {id !== ownerId && <DeleteHome home={home} />}
            <HomeSheet form={form} title="About this home" />
        </>
    );
}

function JoinedHome({ home, uid }) {
    const { address, contact } = home;
    const leaving = useMembershipEnding(home);
    return (
        <>
            <RowGroup>
                <Row
                    icon="home-outline"
                    title={homeName(home)}
                    detail={address || 'The owner has not added an address'}
                />
                {contact && (
                    <CallRow {...contact} detail={`Person to call in an alarm · ${displayPhone(contact.phone)}`} />
                )}
            </RowGroup>
            <PeopleList home={home} />
            <NeighbourList home={home} />
            <Button
                kind="caution"
                icon="exit-run"
                title="Leave this home"
                busy={leaving.busy}
                onPress={() => leaving.ask({ id: uid })}
            />
            {leaving.ending && <LeaveHomeDialog ending={leaving.ending} />}
        </>
    );
}

/** The details of one home. Its owner can change them, and a member can only read them. */
export function HomeDetails({ home }) {
    const uid = useSelector(selectUid);
    return home.ownerId === uid ? (
        <OwnHome key={home.id} home={home} />
    ) : (
        <JoinedHome key={home.id} home={home} uid={uid} />
    );
}

export default function HomeDetailsScreen() {
    const { id } = useLocalSearchParams();
    const home = useSelector((state) => selectHome(state, id));
    const known = useSelector(selectHomesKnown);
    const updatedAt = useSelector(selectHomesUpdatedAt);
    const gone = (
        <EmptyState
            icon="home-off-outline"
            tone="neutral"
            title="You are not in this home"
            text="Its alarms do not reach you, and this phone keeps nothing about it."
        >
            <Button title="Go to Home" onPress={() => router.dismissTo('/')} />
        </EmptyState>
    );
    if (!home) return <Screen title="Home and people">{known ? gone : <Loading what="this home" />}</Screen>;
    return (
        <Screen title={homeName(home)}>
            <OfflineNotice updatedAt={updatedAt} />
            <HomeDetails home={home} />
        </Screen>
    );
}
