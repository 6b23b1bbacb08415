import Papa from 'papaparse';

import { SimulatedDevice } from './SimulatedDevice.js';

const MAX_FIXES = 1000;

function readDrive(base64) {
    const { data } = Papa.parse(Buffer.from(base64, 'base64').toString(), {
        header: true,
        dynamicTyping: true,
        skipEmptyLines: true,
    });
    return data.map((row) => ({ ...row, at: new Date(row.at).getTime() }));
}

export class Tracker extends SimulatedDevice {
    #unsent = [];
    #drive = [];

    constructor(options) {
        super({ model: 'MG-T1', ...options });
    }

    report() {
        return { positions: this.#unsent.slice(0, MAX_FIXES) };
    }

    delivered({ positions }) {
        this.#unsent.splice(0, positions.length);
    }

    react({ fix, driveFile }) {
        if (fix) this.#unsent.push({ at: Date.now(), ...fix });
        if (driveFile) this.#play(readDrive(driveFile));
    }

    controls() {
        return [{ type: 'file', label: 'Play a recorded drive', field: 'driveFile', accept: '.csv' }];
    }

    #play(fixes) {
        this.#drive.forEach(clearTimeout);
        const shiftMs = Date.now() - fixes[0].at;
        this.#drive = fixes.map((fix) =>
            setTimeout(() => this.change({ fix: { ...fix, at: fix.at + shiftMs } }), fix.at - fixes[0].at),
        );
    }
}
