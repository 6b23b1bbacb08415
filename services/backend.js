import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';

export function createBackend({ projectId, apiKey, functionsUrl, authPersistence }) {
    const app = initializeApp({ projectId, apiKey });
    return { auth: initializeAuth(app, { persistence: authPersistence }), db: getFirestore(app), functionsUrl };
}
