import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Starts `npm run bridge`'s own program. With no Matter device shared, it reaches only the two addresses given. */
export function runBridge({ serverUrl, brokerUrl, folder }, ...args) {
    const env = { MAIGADI_PUBLIC_URL: serverUrl, MAIGADI_MQTT_URL: brokerUrl, MAIGADI_BRIDGE_DIR: folder };
    const child = spawn(process.execPath, ['bridge/index.js', ...args], { env: { PATH: process.env.PATH, ...env } });
    const printed = { stdout: '', stderr: '' };
    for (const stream of Object.keys(printed)) child[stream].on('data', (text) => (printed[stream] += text));
    const ended = once(child, 'close').then(([exitCode]) => ({ exitCode, ...printed }));

    /** Gives the match once the bridge has printed `pattern`. */
    async function prints(pattern) {
        while (!pattern.test(printed.stdout)) {
            const { stderr } = await Promise.race([once(child.stdout, 'data'), ended]);
            if (stderr !== undefined) throw new Error(`The bridge ended: ${stderr}`);
        }
        return pattern.exec(printed.stdout);
    }

    return {
        ...{ pid: child.pid, ended, prints },
        pairingCode: async () => (await prints(/Pairing code: (\S+)/))[1],
        cutPower: () => child.kill('SIGKILL') && ended,
    };
}
