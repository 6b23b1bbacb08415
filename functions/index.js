import { createFunctions } from './createFunctions.js';
import { cloudTimers } from './services/cloudTimers.js';

// The operator's module exports `sms`, `push` and `mediaStore`. Whatever it leaves out reads "not set up".
const providers = process.env.MAIGADI_PROVIDERS ? await import(process.env.MAIGADI_PROVIDERS) : {};

export const { requestCode, verifyCode, owner, sos, device, s, timer, sweep } = createFunctions({
    ...providers,
    timers: cloudTimers,
    clock: Date,
});
