import { lagosClock, SECOND_MS } from '../../../functions/shared/time.js';

export const TRIGGERS = {
    motion: { title: 'Motion', icon: 'motion-sensor' },
    doorbell: { title: 'Doorbell', icon: 'doorbell' },
    impact: { title: 'Impact', icon: 'alert-outline', ink: 'caution' },
    loop: { title: 'Recorded', icon: 'video-outline' },
};

export const recordingTitle = ({ trigger, from }) => `${TRIGGERS[trigger].title} at ${lagosClock(from)}`;

export const secondsIn = ({ from, to }) => Math.ceil((to - from) / SECOND_MS);

export const holds = ({ from, to }, at) => from <= at && at <= to;

/** The recording that holds the moment `at`, or else the one that begins nearest to it. They come newest first. */
export const nearestTo = (recordings, at) =>
    recordings.find((each) => holds(each, at)) ??
    recordings.reduce((best, each) => (Math.abs(each.from - at) < Math.abs(best.from - at) ? each : best));

/** The unbroken spans that `recordings`, newest first, cover. */
export function unbrokenSpans(recordings) {
    const spans = [];
    for (const { from, to } of recordings) {
        if (to >= spans.at(-1)?.from) spans.at(-1).from = from;
        else spans.push({ from, to });
    }
    return spans;
}
