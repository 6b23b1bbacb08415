import { api, byId, element, redraw } from './dom.js';

function wordsFor({ people, playing }) {
    if (!people) return 'The stories can be played once the demo household is ready.';
    if (!playing)
        return 'Choose a story. It signs Amina in, works the devices below, and tells you here what to watch.';
    if (playing.problem) return `The story could not go on. ${playing.problem}`;
    if (playing.phase === 'tidying') return 'Putting everything back as it was…';
    if (playing.phase === 'over') return 'That is the end of the story. Choose another, or work the devices yourself.';
    return playing.watch ?? 'Starting…';
}

function showProgress(playing) {
    const { phase, step, stepCount, goesOnInSec, canSkip } = playing ?? {};
    const [wait, , next] = byId('playing').querySelectorAll('button');
    byId('playing').hidden = !['acting', 'watching'].includes(phase);
    byId('progress').textContent = `Step ${step} of ${stepCount}${goesOnInSec ? `, for ${goesOnInSec} s more` : ''}`;
    wait.disabled = !goesOnInSec;
    next.disabled = !canSkip;
    next.textContent = step === stepCount ? 'Finish' : 'Next';
}

/** Gives the function that shows the answer of `GET /api/demo`. */
export function offerStories(phone) {
    // Only the page that began a story passes its cue to the phone, and only once.
    let awaitsCueOf = null;

    async function play(id) {
        if (!(await phone.signIn())) return;
        const demo = await api('demo/story', { id });
        awaitsCueOf = id;
        show(demo);
    }

    function show(demo) {
        const { people, stories, playing } = demo;
        const playingId = playing?.phase === 'over' ? null : playing?.id;
        redraw(byId('stories'), stories, () =>
            stories.map(({ id, title }) => element('button', { value: id, onclick: () => play(id) }, title)),
        );
        for (const button of byId('stories').children) {
            Object.assign(button, { disabled: !people, ariaPressed: String(button.value === playingId) });
        }
        redraw(byId('watch'), wordsFor(demo), (words) => [words]);
        showProgress(playing);
        if (playing?.cue && playing.phase === 'watching' && playing.id === awaitsCueOf) {
            awaitsCueOf = null;
            phone.tell(playing.cue);
        }
    }

    for (const button of byId('playing').querySelectorAll('button')) {
        button.onclick = async () => show(await api(`demo/story/${button.value}`, {}));
    }
    return show;
}
