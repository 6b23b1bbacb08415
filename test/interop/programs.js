import { findOnPath } from '../../dev/launcher/prerequisites.js';

export function findProgram(program) {
    const setting = `${program.toUpperCase()}_PATH`;
    const path = findOnPath(process.env[setting] || program);
    if (!path) throw new Error(`${program} is missing. Install it, or set ${setting}.`);
    return path;
}

export const findPrograms = () => ({
    ffmpeg: findProgram('ffmpeg'),
    mediamtx: findProgram('mediamtx'),
    mosquitto: findProgram('mosquitto'),
});
