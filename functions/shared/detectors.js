export const HAZARDS = { gasDetector: 'Gas', smokeDetector: 'Smoke' };

export const DETECTOR_KINDS = Object.keys(HAZARDS);

export const alarmTitle = (device) => `${HAZARDS[device.kind]} alarm`;
