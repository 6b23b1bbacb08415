// Redraws the simulated cameras' footage: `node dev/footage/generate.js`. Needs ffmpeg with librsvg and libx264.
import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { LOOP_SEC, TICKS_PER_SEC } from './drawing.js';
import { cabin, front, gate, porch } from './scenes.js';

const FRAMES_PER_SEC = 16;
const FRAMES = LOOP_SEC * FRAMES_PER_SEC;
// The AAC encoder adds one frame of its own at the start.
const LEAD_SAMPLES = 1024;
const SOUND_SAMPLES = LOOP_SEC * TICKS_PER_SEC - LEAD_SAMPLES;
const CLIPS = fileURLToPath(new URL('clips', import.meta.url));

const BIRDS = '0.02*(random(0)-0.5)+0.2*sin(2*PI*2800*t+40*sin(2*PI*9*t))*pow(max(0,sin(PI*t)),24)';
const CHIME = `${BIRDS}+0.3*sin(2*PI*if(lt(mod(t,4),0.5),659,523)*t)*exp(-2*mod(t,4))`;
const ENGINE = '0.06*(random(0)-0.5)+0.12*sin(2*PI*110*t+30*sin(PI*t/4))+0.07*sin(2*PI*220*t+60*sin(PI*t/4))';

const aims = [0, 1, 2].flatMap((column) =>
    [0, 1, 2].map((row) => ({ name: `gate-${column}-${row}`, x: column * 160, y: row * 90 })),
);

// The moving scenes are compressed harder, to stay within the 220 kbit/s that the protocol asks of live video.
const SCENES = [
    { draw: gate, sound: BIRDS, cuts: aims },
    { draw: porch, sound: CHIME, cuts: [{ name: 'porch' }] },
    { draw: front, sound: ENGINE, cuts: [{ name: 'front' }], crf: 34 },
    { draw: cabin, sound: ENGINE, cuts: [{ name: 'cabin' }], crf: 31 },
];

const folder = mkdtempSync(join(tmpdir(), 'footage-'));

function ffmpeg(options, file) {
    execFileSync('ffmpeg', [...`-y -v error ${options}`.split(/\s+/), join(CLIPS, file)], { cwd: folder });
}

mkdirSync(CLIPS, { recursive: true });
for (const { draw, sound, cuts, crf = 28 } of SCENES) {
    for (let frame = 0; frame < FRAMES; frame++) writeFileSync(join(folder, `${frame}.svg`), draw(frame / FRAMES));
    for (const { name, x = 0, y = 0 } of cuts) {
        const crop = `-vf crop=640:360:${x}:${y}`;
        ffmpeg(`-i ${FRAMES * 0.375}.svg ${crop} -q:v 5`, `${name}.jpg`);
        // One fragment a second, each beginning with a key frame, so that any second can follow any other.
        ffmpeg(
            `-framerate ${FRAMES_PER_SEC} -i %d.svg -f lavfi -i aevalsrc='${sound}':s=${TICKS_PER_SEC}:d=${LOOP_SEC}
            ${crop} -pix_fmt yuv420p -c:v libx264 -profile:v main -crf ${crf} -bf 0
            -x264-params keyint=${FRAMES_PER_SEC}:scenecut=0:stitchable=1 -video_track_timescale ${TICKS_PER_SEC}
            -af atrim=end_sample=${SOUND_SAMPLES},asetpts=PTS+${LEAD_SAMPLES} -c:a aac -b:a 24k
            -movflags frag_keyframe+empty_moov+default_base_moof+skip_trailer`,
            `${name}.mp4`,
        );
    }
}
rmSync(folder, { recursive: true });
