import express, { Router } from 'express';

const files = new Map();
const refusedPrefixes = new Set();

function withPath(handle) {
    return (request, response) => {
        const path = request.params.path.join('/');
        if ([...refusedPrefixes].some((prefix) => path.startsWith(prefix))) return response.sendStatus(503);
        return handle(path, request, response);
    };
}

function put(path, { body }, response) {
    files.set(path, body);
    response.json({});
}

const get = (path, _request, response) => (files.has(path) ? response.send(files.get(path)) : response.sendStatus(404));

const remove = (path, _request, response) => response.json({ deleted: files.delete(path) });

/** The bytes behind both local MediaStores, by `storagePath`. It refuses the paths that it has been told to. */
export const mediaShelfRoutes = Router()
    .get('/', (_request, response) =>
        response.json([...files].map(([path, bytes]) => ({ path, sizeBytes: bytes.length }))),
    )
    .put('/files/*path', express.raw({ limit: '100mb' }), withPath(put))
    .get('/files/*path', withPath(get))
    .delete('/files/*path', withPath(remove))
    .post('/missing', ({ body }, response) => response.json(body.paths.filter((path) => !files.has(path))))
    .post('/refuse', ({ body: { prefix, refuse } }, response) => {
        refusedPrefixes[refuse ? 'add' : 'delete'](prefix);
        response.json({});
    });
