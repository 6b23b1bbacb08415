import { isDeepStrictEqual } from 'node:util';

import { vaultPath } from '../../../functions/services/privatePaths.js';
import { sealWith } from '../../support/sosClient.js';
import { SAFETY_PIN } from '../world/owner.js';
import { rehearse } from '../world/rehearsal.js';

const DURESS_PIN = '7391';

export const isWarning = ({ body }) => body.includes('under threat');

/**
 * The owner sometimes types the duress PIN in place of the safety PIN. Every contact is then warned, nobody is warned
 * otherwise, and nothing that the owner can see tells the two apart.
 */
export async function duress(world) {
    const { dice, providers, cloud, events, owner, check } = world;
    await owner.call('account.setDuressPin', { pin: SAFETY_PIN, duressPin: DURESS_PIN });
    if (dice.chance(0.7)) owner.pins.push(DURESS_PIN);

    const sealOf = (pin, id) => sealWith(owner.keychain, pin, id);
    const underDuress = ({ input: { id, pin, seal } = {} }) => pin === DURESS_PIN || seal === sealOf(DURESS_PIN, id);
    const [typedOnPhone, endedUnderDuress] = [new Set(), []];
    let [wasSent, wasAccepted] = [false, false];

    /** The twin is the same request with the safety PIN, in an account that has never heard the duress PIN. */
    async function compareWithTwin(body, handle) {
        const { input } = body;
        const safeInput = { ...input, ...(input.pin ? { pin: SAFETY_PIN } : { seal: sealOf(SAFETY_PIN, input.id) }) };
        const [documents, textsGo] = [await cloud.documents(), dice.chance(0.5)];
        const unwarned = documents.map(({ path, data }) => ({
            path,
            data: path === vaultPath(owner.uid) ? { ...data, threat: null } : data,
        }));
        const [real, twin] = await Promise.all([
            rehearse(world, { documents, textsGo, handle, body }),
            rehearse(world, { documents: unwarned, textsGo, handle, body: { ...body, input: safeInput } }),
        ]);
        const alike = isDeepStrictEqual(real, twin);
        check('duressHidden', alike, alike || `${body.action} shows its PIN: ${JSON.stringify({ real, twin })}`);
    }

    events.on('request', ({ body }, handle) => {
        if (!underDuress(body)) return;
        wasSent = true;
        compareWithTwin(body, handle);
    });
    events.on('reply', (_reply, { body }) => (wasAccepted ||= underDuress(body)));
    events.on('endTyped', (id, pin) => pin === DURESS_PIN && typedOnPhone.add(id));
    events.on('endStored', (session, { body }) => {
        if (body.action === 'sos.end' ? underDuress(body) : typedOnPhone.has(session.id))
            endedUnderDuress.push(session);
    });
    events.on('sent', (text) => {
        if (isWarning(text)) check('duressMeant', wasSent, 'A contact was warned, but no duress PIN was typed.');
    });

    async function lastCheck() {
        // An end that is still on the phone when the account is deleted has nowhere to go.
        if (!wasAccepted && (owner.hasLeft ? endedUnderDuress.length : typedOnPhone.size) === 0) return;
        for (const { phone } of owner.contacts) {
            const warnings = providers.textsTo(phone).filter(isWarning);
            const links = await Promise.all(warnings.map(({ body }) => cloud.openLink(body)));
            check('duressReaches', links.length > 0 && links.every(Boolean), `${phone} has no warning that opens.`);
            for (const { id, endedAt } of endedUnderDuress) {
                const warned = links.some((link) => link?.session?.endedAt === endedAt);
                check('duressReaches', warned, `${phone} never heard that SOS ${id} ended under threat.`);
            }
        }
    }

    return { lastCheck, outlivesAccount: true };
}
