import { ExpoRoot } from 'expo-router';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';

const routes = require.context('./app');

export default function Maigadi({ store, persistor }) {
    return (
        <Provider store={store}>
            <PersistGate persistor={persistor}>
                <ExpoRoot context={routes} />
            </PersistGate>
        </Provider>
    );
}
