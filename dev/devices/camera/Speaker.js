const SAMPLE_BYTES = 2;

/** Keeps the last thing that was said through the camera, for the workbench to play. */
export class Speaker {
    #talkId = null;
    #rate = 16000;
    #chunks = [];

    hear({ talkId, rate }, samples) {
        if (talkId !== this.#talkId) this.#chunks = [];
        this.#talkId = talkId;
        this.#rate = rate;
        this.#chunks.push(samples);
    }

    get seconds() {
        return this.#chunks.reduce((bytes, chunk) => bytes + chunk.length, 0) / SAMPLE_BYTES / this.#rate;
    }

    wav() {
        const samples = Buffer.concat(this.#chunks);
        const header = Buffer.alloc(44);
        header.write('RIFF');
        header.writeUInt32LE(36 + samples.length, 4);
        header.write('WAVEfmt ', 8);
        header.writeUInt32LE(16, 16);
        header.writeUInt16LE(1, 20);
        header.writeUInt16LE(1, 22);
        header.writeUInt32LE(this.#rate, 24);
        header.writeUInt32LE(this.#rate * SAMPLE_BYTES, 28);
        header.writeUInt16LE(SAMPLE_BYTES, 32);
        header.writeUInt16LE(8 * SAMPLE_BYTES, 34);
        header.write('data', 36);
        header.writeUInt32LE(samples.length, 40);
        return Buffer.concat([header, samples]);
    }
}
