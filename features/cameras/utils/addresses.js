import { isLocalHost } from '../../../functions/shared/cameras.js';
import { withoutBlanks } from '../../../functions/shared/fields.js';

const PARTS = /^(?:([a-z]+):\/\/)?([^/@]*@)?([^/:?]*)(:\d+)?(.*)$/is;

function partsOf(address) {
    const [, scheme, login = '', host, port = '', path] = PARTS.exec(address);
    return { scheme: scheme?.toLowerCase(), login, host: host.toLowerCase(), port, path };
}

/** An address as people type or paste it, made whole. Plain HTTP and `usualPort` are assumed only for a local host. */
export function wholeAddress(typed, usualPort) {
    const text = withoutBlanks(typed);
    if (!text) return '';
    const { host, scheme = isLocalHost(host) ? 'http' : 'https', login, port, path } = partsOf(text);
    const assumedPort = scheme === 'http' && usualPort ? `:${usualPort}` : '';
    return `${scheme}://${login}${host}${port || assumedPort}${path.replace(/\/$/, '')}`;
}

export const pathOf = (address) => partsOf(address).path;

export function onPort(address, port) {
    const { scheme, host } = partsOf(address);
    return `${scheme}://${host}:${port}`;
}

/**
 * Where to fetch `named`, an address from a camera that may not know its own. It always keeps the host that the owner
 * `gave`. It keeps their port too, unless on plain HTTP the camera names another than that of its `service`.
 */
export function reachedThrough(gave, named = '', service) {
    const { scheme, host, port } = partsOf(gave);
    const wanted = partsOf(named);
    const elsewhere = scheme === 'http' && wanted.scheme === 'http' && wanted.port !== partsOf(service).port;
    return `${scheme}://${host}${elsewhere ? wanted.port : port}/${wanted.path.replace(/^\//, '')}`;
}
