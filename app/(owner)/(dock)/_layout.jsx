import { Tabs } from 'expo-router/js-tabs';
import { useSelector } from 'react-redux';

import Dock from '../../../components/screen/Dock.jsx';
import { ACTIVITY_PAGE_ROWS, selectUnreadCount } from '../../../features/notifications/slice.js';

function DockWithUnread({ state, navigation }) {
    const unread = useSelector(selectUnreadCount);
    return (
        <Dock
            current={state.routes[state.index].name}
            unread={{ activity: unread < ACTIVITY_PAGE_ROWS ? unread : `${unread}+` }}
            onSelect={(name) => navigation.navigate(name)}
        />
    );
}

const drawDock = (tabs) => <DockWithUnread {...tabs} />;

export default function DockLayout() {
    return <Tabs tabBar={drawDock} screenOptions={{ headerShown: false }} />;
}
