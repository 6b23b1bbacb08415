import AsyncStorage from '@react-native-async-storage/async-storage';

import { URLS } from './servedFrom.js';
import { postJson } from '../postJson.js';
import { createShelfStore } from '../shelfStore.js';

const NOTE = 'dev:mediaStore:';
const TIDY_EVERY_MS = 10000;

const shelf = createShelfStore(URLS.workbench);
const localPath = (path) => `mediaStore/${path}`;

/** The local MediaStore: it writes to the phone's `files`, and copies to the workbench, where the server can delete. */
export function createLocalMediaStore(files) {
    async function removeLocal(path) {
        await files.remove(localPath(path));
        await AsyncStorage.removeItem(NOTE + path);
    }

    /** What the server has deleted must leave the phone too. */
    async function tidy() {
        const notes = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(NOTE));
        if (notes.length === 0) return;
        const paths = notes.map((key) => key.slice(NOTE.length));
        await Promise.all((await postJson(`${URLS.workbench}/api/media/missing`, { paths })).map(removeLocal));
    }
    setInterval(() => tidy().catch(() => {}), TIDY_EVERY_MS);

    return {
        async put(path, bytes) {
            await shelf.put(path, bytes);
            await AsyncStorage.setItem(NOTE + path, 'kept');
            await files.write(localPath(path), bytes);
        },
        get: (path) => files.read(localPath(path)).catch(() => shelf.get(path)),
        async delete(path) {
            await shelf.delete(path);
            await removeLocal(path);
        },
    };
}
