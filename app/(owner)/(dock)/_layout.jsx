import { Tabs } from 'expo-router/js-tabs';

import Dock from '../../../components/screen/Dock.jsx';

const drawDock = ({ state, navigation }) => (
    <Dock current={state.routes[state.index].name} onSelect={(name) => navigation.navigate(name)} />
);

export default function DockLayout() {
    return <Tabs tabBar={drawDock} screenOptions={{ headerShown: false }} />;
}
