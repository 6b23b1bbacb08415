import { MESSAGE_TASK } from '../../../functions/services/outbox.js';
import { vaultPath } from '../../../functions/services/privatePaths.js';
import { HOUR_MS, MINUTE_MS } from '../../../functions/shared/time.js';

const CLEAR_FOR_MS = 5 * MINUTE_MS;
const MOST_COPIES = 2;
const KINDS = { gas: 'gasDetector', smoke: 'smokeDetector' };

const kindIn = (body) => KINDS[/gas|smoke/i.exec(body)?.[0].toLowerCase()];
const statusIn = ({ devices }, body) => devices.find(({ kind }) => kind === kindIn(body))?.detector.status;
const isSosActive = ({ sosSessions }) => sosSessions.some(({ status }) => status === 'active');
const checkInIs = (wanted) => (stored) => stored.checkIns.some(({ status }) => status === wanted);

/** What a message that has these words claims about the stored documents. */
const CLAIMS = [
    [/Get everyone out|or call 112|went silent at/, (stored, body) => statusIn(stored, body) === 'alarm'],
    [/Back to normal|It was over|alarm is over/, (stored, body) => statusIn(stored, body) !== 'alarm'],
    [/reports a fault/, (stored, body) => statusIn(stored, body) === 'fault'],
    [/been offline since/, ({ devices }, body) => devices.some(({ name, online }) => !online && body.includes(name))],
    [/needs help|is still on/, ({ sosSessions }) => sosSessions.some(({ status }) => status !== 'ended')],
    [/^Past SOS|SOS from .* ended.* Please check on them/, (stored) => !isSosActive(stored)],
    [/STILL ACTIVE/, isSosActive],
    [/^TEST, no emergency|^TEST only/, (stored) => !isSosActive(stored) && !stored.threat],
    [/(SOS|check-in).* Please check on them/, ({ threat }) => !threat],
    [/warning was real/, ({ threat }) => threat],
    [/or your contacts will be texted/, checkInIs('reminded')],
    [/missed a .*check-in/, checkInIs('missed')],
];

/** The most that one person may get in an hour about one detector, for each spell of its alarms or in all. */
const LIMITS = [
    { what: 'loud pushes', most: 20, perSpell: true, counts: ({ urgent, data }) => urgent && data.level === 'alarm' },
    {
        what: 'texts',
        most: 3,
        perSpell: true,
        // A text that a crash cut short may never have left, and the ladder would rather repeat it than send none.
        excusesCrashes: true,
        counts: ({ channel, body }) => channel === 'sms' && / alarm: |^(GAS|FIRE) /.test(body),
    },
    { what: 'fault notices', most: 3, counts: ({ data }) => data?.type === 'detectorFault' },
];

/**
 * Reads every push and text, whichever story caused it. None is false when it is sent, and nobody is flooded.
 *
 * Nothing can change a message on its way to the provider, so it counts as true if it was true at any instant from the
 * start of the invocation that sent it.
 */
export function messages({ time, providers, events, owner, check }) {
    const watched = new RegExp(`^users/${owner.uid}/(devices|sosSessions|checkIns)/([^/]+)$`);
    const history = [{ until: Infinity, stored: { devices: [], sosSessions: [], checkIns: [] } }];
    // A spell is a run of alarms with no five clear minutes in it.
    const spells = {};
    const cutShort = new Map();

    function noteSpell({ kind, detector }) {
        const spell = (spells[kind] ??= { count: 0, since: null });
        if (detector.status !== 'alarm' || detector.alarmSince === spell.since) return;
        const lastSignAt = Math.max(spell.since ?? 0, detector.lastAlarm?.endedAt ?? 0);
        if (detector.alarmSince - lastSignAt >= CLEAR_FOR_MS) spell.count++;
        spell.since = detector.alarmSince;
    }

    function noteChange(change) {
        const last = Object.assign(history.at(-1), { until: time.now() });
        history.push({ until: Infinity, stored: { ...last.stored, ...change } });
    }

    function onChange(path, data) {
        for (const delivery of data?.type === MESSAGE_TASK ? data.payload.deliveries : []) {
            cutShort.set(`${data.key}-${delivery.number}`, delivery.cutShort);
        }
        if (path === vaultPath(owner.uid)) noteChange({ threat: data?.threat });
        const [, collection, id] = watched.exec(path) ?? [];
        if (!collection) return;
        if (data?.detector) noteSpell(data);
        const others = history.at(-1).stored[collection].filter((other) => other.id !== id);
        noteChange({ [collection]: data ? [...others, data] : others });
    }
    events.on('write', onChange).on('delete', onChange);

    function checkTruth({ to, body, invokedAt }) {
        const meanwhile = history.filter(({ until }) => until >= invokedAt);
        for (const [, holds] of CLAIMS.filter(([words]) => words.test(body))) {
            const wasTrue = meanwhile.some(({ stored }) => holds(stored, body));
            check('messageTrue', wasTrue, `${to} was sent something that was no longer true: ${body}`);
        }
    }

    function checkVolume(message) {
        const { to, body, idempotencyKey, at } = message;
        const recent = providers.sent.filter((other) => other.to === to && other.at > at - HOUR_MS);
        // A try that a crash cut short may have arrived, and the server cannot know.
        const copies = recent.filter((other) => other.idempotencyKey === idempotencyKey).length;
        check(
            'notFlooded',
            copies <= MOST_COPIES + (cutShort.get(idempotencyKey) ?? 0),
            `${to} has ${copies} copies: ${body}`,
        );

        const link = /needs help.*(http\S+)$/.exec(body)?.[1];
        const repeat = link && recent.find((other) => other.body.includes('needs help') && other.body.endsWith(link));
        if (repeat) check('notFlooded', repeat.idempotencyKey === idempotencyKey, `${to} was alerted again: ${body}`);

        for (const { what, most, perSpell, excusesCrashes, counts } of LIMITS.filter(
            (limit) => kindIn(body) && limit.counts(message),
        )) {
            const alike = recent.filter((other) => counts(other) && kindIn(other.body) === kindIn(body));
            const keys = new Set(alike.map((other) => other.idempotencyKey));
            const count = [...keys].filter((key) => !(excusesCrashes && cutShort.get(key))).length;
            const allowed = most * (perSpell ? Math.max(1, spells[kindIn(body)].count) : 1);
            check('notFlooded', count <= allowed, `${to} has had ${count} ${what} about the ${kindIn(body)}.`);
        }
    }
    events.on('sent', checkTruth).on('sent', checkVolume);
}
