import { changeField } from './emulatorData.js';
import { workbench } from '../../dev/workbench/client.js';

/** Makes a stored deadline fall now, for one too long to wait out in Chromium. Fails if none is stored. */
export async function bringForward(type, key) {
    const dueAt = Date.now();
    await changeField(`jobs/${type}:${key}`, 'dueAt', { dueAt: { integerValue: dueAt } });
    await workbench.post('timers', { dueAt, job: { type, key } });
}
