import express from 'express';

import { hideUnwantedBody } from '../../functions/services/http.js';

// As in Google's framework, so that an oversized body meets only our own limit.
const BODY = { limit: '1024mb', verify: (request, _response, bytes) => (request.rawBody = bytes) };

/** Serves exported functions from one process. The emulator starts a process for each concurrent request. */
export function mountFunctions(functions, prefix = '') {
    const app = express().set('env', 'test');
    app.use((request, _response, next) => {
        hideUnwantedBody(request);
        next();
    });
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
