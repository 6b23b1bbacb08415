import { randomBytes, randomInt } from 'node:crypto';

import { postJson } from './postJson.js';

const MAX_ACKS = 100;
// No 0, O, 1 or I, which are easily mistaken on a label.
const LABEL_LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

const labelGroup = () => Array.from({ length: 4 }, () => LABEL_LETTERS[randomInt(LABEL_LETTERS.length)]).join('');

export const newPairingCode = () => [labelGroup(), labelGroup(), labelGroup()].join('-');

export const newSecret = () => randomBytes(24).toString('hex');

/** What the QR code on a label says. */
export const labelText = ({ kind, pairingCode, name }) =>
    JSON.stringify({ kind, pop: pairingCode.replaceAll('-', ''), name });

/** One device's side of `docs/device-protocol.md`: its secret, and its answers to what is desired of it. */
export class SyncClient {
    #serverUrl;
    #secret;
    #acks = [];
    #takenRevs = new Map();

    constructor(serverUrl, secret) {
        this.#serverUrl = serverUrl;
        this.#secret = secret;
    }

    /** Calls a route under `device/v1/`. A refusal throws, with its `status`. */
    call(path, { body, ...options } = {}) {
        return postJson(`${this.#serverUrl}/device/v1/${path}`, body, { ...options, token: this.#secret });
    }

    /** Sends a report, with the answers that the server has yet to take. */
    async sync(report, signal) {
        const acks = this.#acks.slice(0, MAX_ACKS);
        const reply = await this.call('sync', { body: { ...report, acks }, signal });
        if (!reply) throw new Error('The reply was cut short, or did not come from a Maigadi server.');
        this.#acks = this.#acks.filter((ack) => !acks.includes(ack));
        return reply;
    }

    /** Gives those of the `desired` items that it has not given before, since the server repeats each until answered. */
    take(desired) {
        const fresh = desired.filter(({ item, rev }) => rev > (this.#takenRevs.get(item) ?? -1));
        for (const { item, rev } of fresh) this.#takenRevs.set(item, rev);
        return fresh;
    }

    /** Whether no later revision of this item has been taken. */
    isLatest({ item, rev }) {
        return this.#takenRevs.get(item) === rev;
    }

    answer({ item, rev }, verdict) {
        this.#acks.push({ item, rev, ...verdict });
    }

    get hasAnswers() {
        return this.#acks.length > 0;
    }
}
