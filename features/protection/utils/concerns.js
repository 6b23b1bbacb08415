const OFFLINE = {
    type: 'phoneOffline',
    key: 'phoneOffline',
    icon: 'cloud-off-outline',
    title: 'This phone is offline',
    brief: 'Cannot check right now',
    detail: 'Alarms can reach it only by text, and all else here may have changed.',
    remedy: 'Turn on data or Wi-Fi',
};

export function connectionConcerns({ live, offline }, mend) {
    if (offline) return [{ ...OFFLINE, mend }];
    return live ? [] : null;
}
