/**
 * A concern is `{ type, key, icon, title, detail, remedy }`, with the `route` where it is put right or a `mend(store)`
 * that does it. Its `brief` stands for it in the headline, where the title would repeat a banner.
 * One that sums up others, as a power cut does, lists their keys in `replaces`.
 *
 * One about a home has its `homeId`. It is left out for a member who lacks the permission that it `needs`. Somebody with
 * several homes is also told the home's name, unless the concern sets `namesItsHome`.
 */
const WORST_FIRST = [
    'emergency',
    'phoneOffline',
    'contactsWaiting',
    'earlierAlarm',
    'unmonitored',
    'doorAtRisk',
    'unknownPhone',
    'vehicleAtRisk',
    'unreadAlert',
    'alarmsMayNotRing',
    'nothingWatches',
    'contactsUnreachable',
    'noLocation',
    'silent',
    'unlocked',
    'engineCut',
    'noSafetyPin',
    'upkeep',
    'unverifiable',
];

const TONES_BY_TYPE = { emergency: 'alarm', unverifiable: 'neutral' };

const rankOf = ({ type }) => WORST_FIRST.indexOf(type);

/** Joins the features' lists, of which one that is not known yet is null. Only a full and empty answer is green. */
export function assess(lists, deviceCount) {
    const found = lists.flatMap((list) => list ?? []);
    const replaced = new Set(found.flatMap(({ replaces = [] }) => replaces));
    const concerns = found
        .filter(({ key }) => !replaced.has(key))
        .map((concern) => ({ ...concern, tone: TONES_BY_TYPE[concern.type] ?? 'caution' }))
        .sort((one, other) => rankOf(one) - rankOf(other));
    const [worst] = concerns;
    if (worst) {
        const words = [worst.homeName, worst.brief ?? worst.title].filter(Boolean).join(': ');
        return { concerns, tone: worst.tone, words };
    }
    if (lists.includes(null)) return { concerns, tone: 'neutral', words: 'Still checking' };
    if (deviceCount === 0) return { concerns, tone: 'accent', words: 'Only SOS is set up' };
    return { concerns, tone: 'safe', words: 'Nothing needs you' };
}
