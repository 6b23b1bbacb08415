import { newId } from './ids.js';
import { callFunction } from './server.js';

/** SOS has a function of its own, which is kept warm. */
export const callSos = (action, input) => callFunction('sos', { action, id: newId(), input });
