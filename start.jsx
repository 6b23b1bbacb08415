import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';

import { provide } from './services/platform.js';
import { startStore } from './store/index.js';

const routes = require.context('./app');

function Maigadi({ store, persistor }) {
    return (
        <Provider store={store}>
            <PersistGate persistor={persistor}>
                <ExpoRoot context={routes} />
            </PersistGate>
        </Provider>
    );
}

export function start(services) {
    preventAutoHideAsync();
    provide(services);
    const { store, persistor } = startStore();
    registerRootComponent(() => <Maigadi store={store} persistor={persistor} />);
    return store;
}
