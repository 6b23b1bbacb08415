import { addressesAt } from './addresses.js';

export const SHIFT = Number(process.env.MAIGADI_PORT_SHIFT ?? 0);

export const { ports: PORTS, urls: URLS } = addressesAt(SHIFT);
