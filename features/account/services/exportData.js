import { timeNow } from '../../../services/clock.js';
import { readAll } from '../../../services/liveData.js';
import { platform } from '../../../services/platform.js';
import { collectData } from '../utils/collectData.js';

// It stays until the next export or sign-out, because Android may read it after the share sheet has closed.
const FILE = 'maigadi-data.json';

export async function shareMyData(profile) {
    const json = await collectData(profile, readAll, timeNow());
    await platform.files.write(FILE, new TextEncoder().encode(json));
    await platform.files.share(FILE, 'application/json');
}
