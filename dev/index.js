import '@expo/metro-runtime';

import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { Platform } from 'react-native';

import { createBackend } from '../services/backend.js';
import { start } from '../start.jsx';
import { HOST, PROJECT_ID } from './addresses.js';
import { createLocalMediaStore } from './standIns/mediaStore.js';
import { createLocalPush } from './standIns/push.js';
import { PORTS, URLS } from './standIns/servedFrom.js';

// Required, not imported, because some phone libraries crash a browser as they load.
const services =
    Platform.OS === 'web'
        ? require('./browser/index.js').browserServices
        : require('../phoneServices.js').phoneServices;

const backend = createBackend({
    projectId: PROJECT_ID,
    apiKey: 'local',
    functionsUrl: URLS.functions,
    authPersistence: services.authPersistence,
});
connectAuthEmulator(backend.auth, URLS.auth, { disableWarnings: true });
connectFirestoreEmulator(backend.db, HOST, PORTS.firestore);

const store = start({
    ...services,
    backend,
    logger: { error: (error, during) => console.error(`Failed: ${during}`, error) },
    mediaStore: createLocalMediaStore(services.files),
    push: createLocalPush(backend.auth),
});

if (Platform.OS === 'web') require('./browser/demoSignIn.js').offerDemoSignIn(store, backend.auth);
