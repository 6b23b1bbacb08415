import { announceSettledDevices, watchOwnDevices, watchSharedDevices } from './services/followDevices.js';
import { DEVICE_MIGRATIONS, devicesSlice } from './slice.js';
import { deviceConcerns } from './utils/concerns.js';

export const devicesFeature = {
    slices: [{ slice: devicesSlice, version: 2, migrations: DEVICE_MIGRATIONS, byRecord: true }],
    whileSignedIn: [watchOwnDevices, watchSharedDevices, announceSettledDevices],
    concerns: deviceConcerns,
};
