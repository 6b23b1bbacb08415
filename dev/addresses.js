export const HOST = '127.0.0.1';
export const PROJECT_ID = 'demo-maigadi';

export const BASE_PORTS = {
    app: 8081,
    secondApp: 8096,
    workbench: 8090,
    functions: 5001,
    firestore: 8080,
    auth: 9099,
    // The Firebase CLI's own helpers, gathered here so that they shift with the rest.
    hub: 8091,
    logging: 8092,
    firestoreSocket: 8093,
    eventarc: 8094,
    tasks: 8095,
};

export function addressesAt(shift) {
    const ports = Object.fromEntries(Object.entries(BASE_PORTS).map(([name, port]) => [name, port + shift]));
    const origin = (name) => `http://${HOST}:${ports[name]}`;
    const urls = {
        app: origin('app'),
        secondApp: origin('secondApp'),
        workbench: origin('workbench'),
        auth: origin('auth'),
        firestore: origin('firestore'),
        functions: `${origin('functions')}/${PROJECT_ID}/europe-west1`,
    };
    return { ports, urls };
}
