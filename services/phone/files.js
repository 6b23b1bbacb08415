import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const FOLDER = 'maigadi';

// Paths are relative because iOS moves the app's documents at each update.
const fileAt = (path) => new File(Paths.document, FOLDER, path);

function deleteIfThere(entry) {
    if (entry.exists) entry.delete();
}

/** A failure leaves no half-written file. */
async function fill(path, writeTo) {
    const file = fileAt(path);
    try {
        file.parentDirectory.create({ intermediates: true, idempotent: true });
        await writeTo(file);
        return file.size;
    } catch (error) {
        deleteIfThere(file);
        throw error;
    }
}

/** The app's own files. `write`, `download` and `adopt`, which moves a file in, resolve to the size in bytes. */
export const files = {
    write: (path, bytes) => fill(path, (file) => file.write(bytes)),
    /** Runs `produce(append)`, which adds bytes to the end of the file as often as it likes. */
    writeInPieces: (path, produce) =>
        fill(path, (file) => {
            file.create({ overwrite: true });
            return produce((bytes) => file.write(bytes, { append: true }));
        }),
    download: (path, url, options) =>
        fill(path, (file) => File.downloadFileAsync(url, file, { idempotent: true, ...options })),
    adopt: (path, uri) => fill(path, (file) => new File(uri).move(file)),
    read: async (path) => fileAt(path).bytes(),
    uri: async (path) => fileAt(path).uri,
    remove: async (path) => deleteIfThere(fileAt(path)),
    share: (path, mimeType) => shareAsync(fileAt(path).uri, { mimeType }),
    clearFolder: async (path) => deleteIfThere(new Directory(Paths.document, FOLDER, path)),
    clear: async () => deleteIfThere(new Directory(Paths.document, FOLDER)),
    freeBytes: async () => Paths.availableDiskSpace,
};
