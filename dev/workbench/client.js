import { postJson } from '../postJson.js';
import { URLS } from '../thisCopy.js';

const get = async (path) => (await fetch(`${URLS.workbench}/api/${path}`)).json();
const post = (path, body) => postJson(`${URLS.workbench}/api/${path}`, body);
const inbox = (channel) => async (phone) => (await get(channel)).filter(({ to }) => to === phone);

/** The workbench's JSON calls, for tests and benchmarks. */
export const workbench = {
    get,
    post,
    smsTo: inbox('sms'),
    pushTo: inbox('push'),

    async startDevice(options) {
        const { id, pairingCode } = await post('devices', options);
        return {
            id,
            pairingCode,
            change: (world) => post(`devices/${id}`, world),
            facts: async () => (await get(`devices/${id}`)).facts,
            stop: () => fetch(`${URLS.workbench}/api/devices/${id}`, { method: 'DELETE' }),
        };
    },
};
