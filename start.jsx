import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import Maigadi from './Maigadi.jsx';
import { provide } from './services/platform.js';
import { startStore } from './store/index.js';

export function start(services) {
    preventAutoHideAsync();
    provide(services);
    const { store, persistor } = startStore();
    registerRootComponent(() => <Maigadi store={store} persistor={persistor} />);
    return store;
}
