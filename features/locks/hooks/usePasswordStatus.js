import { useDeviceStatus } from '../../devices/hooks/useDeviceStatus.js';
import { passwordStatus } from '../utils/passwordStatus.js';

/** The screen's clock ticks slowly, so a PIN made a moment ago is judged at the time that it was made. */
export const usePasswordStatus = (device, password) =>
    useDeviceStatus(device, (_device, now) => passwordStatus(password, device, Math.max(now, password.updatedAt)));
