import { getRandomValues } from 'node:crypto';

import { generatePin } from '../../functions/shared/locks.js';

const FIRST_OWNERS_DIGITS = '7391582';
const KEY_COUNTS = { fingerprint: 3, card: 2, pin: 1 };

/** The fingers, cards and PIN that a household has enrolled at the lock itself. They are numbered from 1. */
export class HouseholdKeys {
    #pinLength;
    #enrolment = 1;
    #ownerTag = null;

    constructor(pinLength) {
        this.#pinLength = pinLength;
        this.pin = FIRST_OWNERS_DIGITS.slice(0, pinLength);
    }

    get count() {
        return this.pin ? Object.values(KEY_COUNTS).reduce((sum, count) => sum + count) : 0;
    }

    /** The `credentialId` of a key that the lock knows. No id is given out again after its key is erased. */
    idOf(method, number) {
        return this.pin && number >= 1 && number <= KEY_COUNTS[method] ? `${this.#enrolment}-${number}` : undefined;
    }

    /** Replaces every key with a new household's. */
    enrol() {
        this.#enrolment += 1;
        this.pin = generatePin(this.#pinLength, getRandomValues);
    }

    erase() {
        this.pin = null;
    }

    /** The keys stay for the account that the lock had before, and for its very first. */
    takeOwner(tag) {
        if (this.#ownerTag !== null && this.#ownerTag !== tag) this.erase();
        this.#ownerTag = tag;
    }

    /** A lock that is removed before it has heard who owns it must not take its next owner for its first. */
    noteRemoval() {
        this.#ownerTag ??= '';
    }

    factoryReset() {
        this.erase();
        this.#ownerTag = null;
    }
}
