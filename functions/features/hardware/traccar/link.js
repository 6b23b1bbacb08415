import { z } from 'zod';

import { callTraccar, COMMANDS } from './api.js';
import { requireVisibleDevice, updateDevice } from '../../../records/devices.js';
import { deviceVaultPath } from '../../../services/privatePaths.js';
import { checkRateLimit } from '../../../services/rateLimit.js';
import { Refusal } from '../../../services/refusal.js';
import { transact } from '../../../services/transact.js';
import { isUnderway, LIMITED_COMMANDS_WORDS, mayEngineBeCut } from '../../../shared/engine.js';
import { idSchema } from '../../../shared/fields.js';
import { traccarLinkSchema } from '../../../shared/hardware.js';
import { MINUTE_MS } from '../../../shared/time.js';

const TRIES = {
    name: 'traccarLinks',
    max: 20,
    windowMs: 10 * MINUTE_MS,
    message: 'You have tried to set up engine control too many times.',
};

const REFUSALS = {
    unreachable: [
        'url',
        'Maigadi could not reach that website. Check the spelling. If it is right, tell your installer: “The address must be public, with a valid certificate.”',
    ],
    redirects: ['url', 'That address leads to another. Open it in a browser, and enter the one that you end up at.'],
    notTraccar: [
        'url',
        'That is not a tracking website that Maigadi can use. Tell your installer: “Maigadi needs the address of your Traccar server.”',
    ],
    oldTraccar: [
        'url',
        'That website is too old to be safe, because it could cut the engine later, at any speed. Tell your installer: “Maigadi needs Traccar 6.7 or newer.”',
    ],
    wrongToken: [
        'token',
        'The website refused that access key. It may have expired, so ask your installer for a new one.',
    ],
    unknownTracker: [
        'token',
        'That access key is for an account that does not have this tracker. Ask your installer for the right one.',
    ],
    restricted: ['token', LIMITED_COMMANDS_WORDS],
    noEngineCommands: [
        undefined,
        'The website offers no way to cut the engine with this tracker. Start the car so that it reports, and try again. If that fails, ask your installer whether it can cut the engine.',
    ],
};

function refuse(reason) {
    const [field, message] = REFUSALS[reason];
    throw new Refusal(reason, message, { field });
}

async function ask(server, account, path, schema) {
    const { status, text } = await callTraccar(server, account, path);
    if (status === null) refuse('unreachable');
    if (status === 401) refuse('wrongToken');
    if (status !== 200) refuse(status >= 300 && status < 400 ? 'redirects' : 'notTraccar');
    try {
        return schema.parse(JSON.parse(text));
    } catch {
        refuse('notTraccar');
    }
}

function knowsNoQueue(version) {
    const [major, minor] = version.split('.').map((part) => parseInt(part, 10));
    return major > 6 || (major === 6 && minor >= 7);
}

/**
 * Whether this Traccar account is barred from sending commands, which the owner should learn now and not during a
 * theft. If Traccar will not say, the account is taken to be allowed.
 */
async function limitsCommands(server, account, settings) {
    const path = `session?token=${encodeURIComponent(account.token)}`;
    const user = await ask(server, account, path, z.looseObject({})).catch(() => null);
    return user && !user.administrator && (user.limitCommands || settings.limitCommands);
}

async function findTracker(server, account, uniqueId) {
    const settings = await ask(server, account, 'server', z.looseObject({ version: z.string() }));
    if (!knowsNoQueue(settings.version)) refuse('oldTraccar');

    const devicesSchema = z.array(z.object({ id: z.int(), uniqueId: z.string() }));
    const devices = await ask(server, account, `devices?uniqueId=${uniqueId}`, devicesSchema);
    const { id } = devices.find((device) => device.uniqueId === uniqueId) ?? refuse('unknownTracker');

    const types = await ask(server, account, `commands/types?deviceId=${id}`, z.array(z.object({ type: z.string() })));
    const takes = (name) => types.some(({ type }) => type === COMMANDS[name].type);
    if (!takes('cut') || !takes('restore')) refuse('noEngineCommands');
    if (await limitsCommands(server, account, settings)) refuse('restricted');
    return { deviceId: id, reportsOnDemand: takes('report') };
}

async function requireWiredTracker(tx, caller, deviceId) {
    const device = await requireVisibleDevice(tx, caller, deviceId);
    if (device.traccar) return device;
    throw new Refusal('unsupported', 'Engine control is set up only for a wired tracker.');
}

async function storeLink(tx, device, link) {
    await tx.get(deviceVaultPath(device));
    tx.update(deviceVaultPath(device), { traccar: link });
    const traccar = { ...device.traccar, host: link && new URL(link.url).host };
    updateDevice(tx, device, { traccar, capabilities: link ? ['engineControl'] : [] });
}

export const linkTraccar = {
    schema: traccarLinkSchema.extend({ deviceId: idSchema }),
    repeatable: true,
    async run(tx, { deviceId, url, token }, caller) {
        const { traccar } = await requireWiredTracker(tx, caller, deviceId);
        (await checkRateLimit(tx, TRIES, caller.uid))();
        tx.afterCommit(async () => {
            // Traccar is served from its host's root, so the address of any of its pages will do.
            const account = { url: new URL(url).origin, token };
            const link = { ...account, ...(await findTracker(tx.server, account, traccar.uniqueId)) };
            await transact(tx.server, async (next) =>
                storeLink(next, await requireVisibleDevice(next, caller, deviceId), link),
            );
        });
    },
};

export const unlinkTraccar = {
    schema: z.object({ deviceId: idSchema }),
    async run(tx, { deviceId }, caller) {
        const device = await requireWiredTracker(tx, caller, deviceId);
        if (mayEngineBeCut(device) || isUnderway(device.vehicle.engine.command)) {
            throw new Refusal('engineCut', 'The engine may be cut. Restore it first, and wait for the answer.');
        }
        await storeLink(tx, device, null);
    },
};
