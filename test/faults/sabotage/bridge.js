export const bridge = {
    bridgeVouchesForItsSensors: {
        check: 'bridgeNeverVouches',
        file: 'bridge/BridgedDevice.js',
        swap: ['(record.heard && clock.ageOf(record.heard)) ?? undefined', '0'],
    },
    eachSensorIsItsOwnNotice: {
        check: 'deadBridgeIsOneNotice',
        file: 'functions/features/bridges/family.js',
        swap: ['if (!speaksFor(bridge, device))', 'if (true)'],
    },
    powerCutForgetsUnsentTriggers: {
        check: 'bridgeLosesNoAlarm',
        file: 'bridge/Bridge.js',
        swap: ['this.#open(record);', 'this.#open(Object.assign(record, { triggers: [] }));'],
        faults: ['powerCut', 'networkDown'],
    },
    zigbeeCacheIsLeftOn: {
        check: 'bridgeTellsTruth',
        file: 'bridge/zigbee/ZigbeeSettings.js',
        swap: ['cached.length > 0', 'false'],
        faults: ['powerCut'],
    },
};
