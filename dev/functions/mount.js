import express from 'express';

// As on Cloud Functions, so that an oversized body meets our own limit first.
const BODY = { limit: '10mb', verify: (request, _response, bytes) => (request.rawBody = bytes) };

/** Serves exported functions from one process. The emulator starts a process for each concurrent request. */
export function mountFunctions(functions, prefix = '') {
    const app = express().set('env', 'test');
    app.use(
        express.json(BODY),
        express.urlencoded({ ...BODY, extended: true }),
        express.text(BODY),
        express.raw({ ...BODY, type: '*/*' }),
    );
    for (const [name, handler] of Object.entries(functions)) {
        app.use(`${prefix}/${name}`, (request, response) => handler(request, response));
    }
    return app.use((error, _request, _response, next) => {
        if (!error.expose) console.error(error);
        next(error);
    });
}
