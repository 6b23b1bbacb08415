/** What an owner and a bridge tell each other about an IP camera or an NVR. */
import { z } from 'zod';

import { isLocalHost } from './cameras.js';
import { withoutBlanks } from './fields.js';

export const MAX_IP_CAMERAS = 32;

/** Why a bridge gets no video from a camera, and why it cannot record the video that it gets. */
export const VIDEO_FAULTS = ['unreachable', 'wrongLogin', 'notH264', 'noFfmpeg'];
export const RECORDING_FAULTS = ['diskFull', 'diskFailed'];

// A password may itself hold an @, so the login runs to the last one that has a host after it.
const ADDRESS =
    /^(?:(?<scheme>rtsp|http):\/\/)?(?:(?<user>[^:/]*)(?::(?<password>.*))?@)??(?<host>[a-z\d.-]+)(?::(?<port>\d{1,5}))?(?<path>[/?].*)?$/i;
const HIGHEST_PORT = 65535;

/** An NVR's screen pads its address with zeros, as in 192.168.001.010, which a URL would read as octal. */
const plainHost = (host) => (/^[\d.]+$/.test(host) ? host.replace(/\b0+(?=\d)/g, '') : host.toLowerCase());

const isHost = (host) => !/^[\d.]+$/.test(host) || z.ipv4().safeParse(host).success;

function partsOf(address) {
    const parts = ADDRESS.exec(address)?.groups;
    const host = parts && plainHost(parts.host);
    return parts && isHost(host) && !(parts.port > HIGHEST_PORT) ? { ...parts, host } : null;
}

/** A pasted password may be escaped as in a URL, or may have a plain % in it. */
function unescaped(text = '') {
    try {
        return decodeURIComponent(text);
    } catch {
        return text;
    }
}

/** Gives the address in full and with no login in it. A login that was pasted with it is used, unless one was typed. */
function inFull(search) {
    const parts = partsOf(search.address);
    if (!parts) return search;
    const { scheme = parts.port === '554' ? 'rtsp' : 'http', user, password, host, port, path = '' } = parts;
    const pasted = user && !search.password && { user: unescaped(user), password: unescaped(password) };
    return { ...search, ...pasted, address: `${scheme.toLowerCase()}://${host}${port ? `:${port}` : ''}${path}` };
}

const addressSchema = z
    .string()
    .max(300, { error: 'That address is too long.', abort: true })
    .overwrite(withoutBlanks)
    .refine((address) => !address || partsOf(address), {
        error: 'Enter an address like 192.168.1.64, or one that starts with rtsp://.',
        abort: true,
    })
    .refine(
        (address) => !address || isLocalHost(partsOf(address).host),
        'Enter the camera’s address on your home network. It usually starts with 192.168.',
    );

/** With no `address`, the bridge tries the login on every camera that announces itself. */
export const cameraSearchSchema = z
    .object({
        through: z.literal('camera'),
        user: z
            .string()
            .trim()
            .max(64, 'Use at most 64 characters.')
            .regex(/^[^<>&:\p{C}]*$/u, 'A user name cannot have <, >, & or : in it.'),
        password: z
            .string()
            .max(128, 'Use at most 128 characters.')
            .regex(/^\P{C}*$/u, 'That password has a hidden character in it. Type it again.'),
        address: addressSchema,
    })
    .overwrite(inFull);
