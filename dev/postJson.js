import { postJson } from '../bridge/protocol/postJson.js';

export { postJson };

/** Calls a callable as the app does. A refusal throws, with its `reason` and details on the error. */
export async function callCallable(url, data, token) {
    try {
        return (await postJson(url, { data }, { token })).result;
    } catch (error) {
        throw Object.assign(error, error.body?.error?.details);
    }
}
