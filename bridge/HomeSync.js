import { setTimeout as sleep } from 'node:timers/promises';

import { isProgrammingError } from './log.js';
import { SyncClient } from './protocol/SyncClient.js';
import { SECOND_MS } from '../functions/shared/time.js';

const MODEL = 'Maigadi bridge';
const RETRY_MS = 3 * SECOND_MS;
const ANSWER_LIMIT_MS = 15 * SECOND_MS;

/**
 * The bridge's own line to the server. It says hello until it is claimed, and then holds one sync for the whole home.
 * `bridge` gives its `identity`, `clock` and `report()`, and takes `onStatus(status)`, `onHome(home)` and `onRemoved()`.
 */
export class HomeSync {
    /** "starting", "unclaimed", "online" or "offline". */
    status = 'starting';

    #bridge;
    #heartbeatSec;
    #seq = 0;
    #cursor = null;
    #toldFound = null;
    #isClaimed = false;
    #isHurried = false;
    #isStopped = false;
    #round = new AbortController();
    #running = null;
    #awaitingAnswer = [];

    constructor(bridge, heartbeatSec) {
        this.#bridge = bridge;
        this.#heartbeatSec = heartbeatSec;
    }

    start() {
        this.#running = this.#run();
    }

    stop() {
        this.#isStopped = true;
        this.#round.abort();
        return this.#running;
    }

    /** Drops the held sync for one that is answered at once. Resolves to whether the server answered it. */
    syncNow() {
        this.#isHurried = true;
        this.#round.abort();
        return new Promise((resolve) => this.#awaitingAnswer.push(resolve));
    }

    /** Has the next answer describe the whole home again. */
    forgetHome() {
        this.#cursor = null;
    }

    async #run() {
        while (!this.#isStopped) {
            const { signal } = (this.#round = new AbortController());
            const status = await this.#exchange(signal).catch((error) => signal.aborted || this.#onFailure(error));
            if (signal.aborted) continue;
            if (status !== this.status) this.#bridge.onStatus((this.status = status));
            for (const resolve of this.#awaitingAnswer.splice(0)) resolve(status === 'online');
            if (status !== 'online') await Promise.allSettled([sleep(RETRY_MS, null, { signal })]);
        }
    }

    async #onFailure(error) {
        // The mode may have changed on either side meanwhile, so the next answer must describe the whole home.
        this.forgetHome();
        if (error.status === 401 || error.status === 410) [this.#isClaimed, this.#toldFound] = [false, null];
        if (error.status === 410) {
            await this.#bridge.onRemoved();
            return 'starting';
        }
        if (this.status !== 'offline' || isProgrammingError(error)) this.#bridge.log('reaching the server', error);
        return 'offline';
    }

    async #call(path, body, signal) {
        const { serverUrl, identity, clock } = this.#bridge;
        const request = new AbortController();
        const giveUp = () => request.abort(new Error('The server did not answer in time.'));
        const timer = setTimeout(giveUp, (body.waitSec ?? 0) * SECOND_MS + ANSWER_LIMIT_MS);
        const sentMs = clock.uptimeMs();
        const reply = await new SyncClient(serverUrl, identity.secret)
            .call(path, { body, signal: AbortSignal.any([signal, request.signal]) })
            .finally(() => clearTimeout(timer));
        // A router with no credit left answers every request with a page of its own.
        if (!Number.isInteger(reply?.time)) throw new Error(`${serverUrl} did not answer as a Maigadi server does.`);
        clock.set(reply.time, sentMs);
        return reply;
    }

    /** Gives the status that follows. */
    async #exchange(signal) {
        const [bridge, heartbeatSec] = [this.#bridge, this.#heartbeatSec];
        if (!this.#isClaimed) {
            const hello = { pairingCode: bridge.identity.pairingCode, kind: 'bridge', model: MODEL, heartbeatSec };
            this.#isClaimed = (await this.#call('hello', hello, signal)).claimed;
            if (!this.#isClaimed) return 'unclaimed';
        }
        const { state, found, unlisted } = bridge.report();
        const foundText = JSON.stringify([found, unlisted]);
        const report = {
            ...{ boot: bridge.clock.boot, seq: ++this.#seq, cursor: this.#cursor, state, heard: bridge.signsOfLife() },
            waitSec: this.#isHurried || !this.#cursor ? 0 : heartbeatSec,
            // The list can be long, and data is dear, so it is sent only when it has changed.
            ...(foundText !== this.#toldFound && { found, unlisted }),
        };
        this.#isHurried = false;
        // A sync that is dropped may still have reached the server, which then has a list that this one lacks.
        if (report.found) this.#toldFound = null;
        const { home, setAside = [] } = await this.#call('bridge/sync', report, signal);
        for (const { field, message } of setAside) bridge.log(`reporting ${field}`, new Error(message));
        if (!setAside.some(({ field }) => field === 'state')) this.#toldFound = foundText;
        if (home) {
            this.#cursor = home.cursor;
            bridge.onHome(home);
        }
        return 'online';
    }
}
