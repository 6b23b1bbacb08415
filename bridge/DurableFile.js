import { readFileSync } from 'node:fs';
import { mkdir, open, rename } from 'node:fs/promises';
import { dirname } from 'node:path';

const AS_JSON = { parse: JSON.parse, stringify: JSON.stringify };

async function withFile(path, flags, work) {
    const file = await open(path, flags, 0o600);
    try {
        await work?.(file);
        await file.sync();
    } finally {
        await file.close();
    }
}

function read(path, { parse }) {
    try {
        return parse(readFileSync(path, 'utf8'));
    } catch (error) {
        if (error.code === 'ENOENT') return {};
        // Starting afresh would forget guest PINs that are still on a lock.
        throw new Error(`${path} cannot be read (${error.code ?? 'it is damaged'}). Restore it from a copy.`);
    }
}

/** An object that is kept in a file. A power cut at any instant leaves the file as it was before a save, or after. */
export class DurableFile {
    #path;
    #format;
    #writing = Promise.resolve();
    #next = null;

    constructor(path, format = AS_JSON) {
        this.#path = path;
        this.#format = format;
        this.data = read(path, format);
    }

    /** Resolves once `data`, as it is now, is on the disk. Saves that wait for the same write share the next one. */
    save() {
        const write = () => {
            this.#next = null;
            return this.#write(this.#format.stringify(this.data));
        };
        return (this.#next ??= this.#writing = this.#writing.then(write, write));
    }

    async #write(text) {
        const [folder, draft] = [dirname(this.#path), `${this.#path}.draft`];
        await mkdir(folder, { recursive: true, mode: 0o700 });
        await withFile(draft, 'w', (file) => file.writeFile(text));
        await rename(draft, this.#path);
        // Until the folder is on the disk too, a power cut can undo the rename.
        await withFile(folder, 'r');
    }
}
