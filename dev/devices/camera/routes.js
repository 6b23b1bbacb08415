import { Router } from 'express';

/** Makes `response` break off half-way through its first bytes. */
function breakOff(response) {
    const write = response.write.bind(response);
    response.write = (bytes) => void write(bytes.subarray(0, bytes.length / 2), () => response.destroy());
}

function serve(request, response) {
    const { camera, params } = request;
    const isInReach =
        params.address === 'local'
            ? !camera.faults.awayFromPhone
            : params.address === 'remote' && camera.hasPublicAddress;
    if (!camera.powered || !isInReach) return response.destroy();
    if (camera.faults.breaksDownloads && /(clip\.mp4|\.jpg)$/.test(request.path)) breakOff(response);
    return camera.endpoint.serve(request, response, params.address);
}

/** Gives each camera among the `fleet`'s devices its addresses. */
export const cameraRoutes = (fleet) =>
    Router()
        .param('serial', (request, response, next, serial) => {
            request.camera = [...fleet.values()].find((device) => device.serial === serial);
            return request.camera ? next() : response.sendStatus(404);
        })
        .get('/:serial/heard.wav', ({ camera }, response) => response.type('wav').send(camera.speaker.wav()))
        .use('/:serial/:address', serve);
