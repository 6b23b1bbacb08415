import { phoneWorld } from './phoneWorld.js';

export const battery = { percent: async () => Number(phoneWorld().batteryPct) };
