/** What the mock camera answers. `mockCamera.js` lists its traits. */
const SCHEMA = 'http://www.onvif.org/ver10/schema';

export const SERVICES = {
    device_service: 'http://www.onvif.org/ver10/device/wsdl',
    media: 'http://www.onvif.org/ver10/media/wsdl',
    media2: 'http://www.onvif.org/ver20/media/wsdl',
    ptz: 'http://www.onvif.org/ver20/ptz/wsdl',
    events: 'http://www.onvif.org/ver10/events/wsdl',
};

const tag = (name, ...content) => `<tt:${name}>${content.flat().join('')}</tt:${name.split(' ')[0]}>`;

export const envelope = (body) =>
    `<?xml version="1.0"?>\n<e:Envelope xmlns:e="http://www.w3.org/2003/05/soap-envelope" xmlns:tt="${SCHEMA}"><e:Body>${body}</e:Body></e:Envelope>`;

function profile({ source, encoding = 'H264', width = 640, kbps = 512 }, index, { profileT, moves }) {
    const part = (name, ...content) =>
        tag(`${name}${profileT ? '' : 'Configuration'} token="${name}-${source}"`, ...content);
    const size = tag('Resolution', tag('Width', width), tag('Height', (width * 9) / 16));
    const parts = [
        part('VideoSource', tag('SourceToken', source)),
        part('VideoEncoder', tag('Encoding', encoding), size, tag('RateControl', tag('BitrateLimit', kbps))),
        moves ? part('PTZ', tag('Name', 'Head')) : '',
    ];
    return tag(`Profiles token="${index}"`, profileT ? tag('Configurations', parts) : parts);
}

function motionMessage({ source, isMoving, operation = 'Changed' }) {
    const item = (name, value) => tag(`SimpleItem Name="${name}" Value="${value}"`);
    const content = [
        tag('Source', item('VideoSourceConfigurationToken', `VideoSource-${source}`), item('Rule', 'MyMotion')),
        tag('Data', item('IsMotion', isMoving)),
    ];
    return tag(
        'NotificationMessage',
        tag('Topic Dialect="ConcreteSet"', 'tns1:RuleEngine/CellMotionDetector/Motion'),
        tag('Message', tag(`Message PropertyOperation="${operation}"`, content)),
    );
}

/** Each gives the content of its response, or null to refuse. */
export function operationsOf(camera, traits) {
    const { streams, moves, profileT, clock = 'UTC', hasStop = true, takesTimeout = true } = traits;
    // Not the host that a client was given, as with a camera whose address has changed.
    const addressOf = (service) => `http://localhost:${camera.port}/onvif/${service}`;
    const offered = [profileT ? 'media2' : 'media', 'events', ...(moves ? ['ptz'] : [])];
    const obey = (command) => camera.commands.push(command) && '';
    return {
        GetSystemDateAndTime() {
            if (clock === 'untold') return null;
            const values = new Date(camera.now() + (clock === 'Local' ? 3600000 : 0)).toISOString().split(/\D/);
            const names = ['Year', 'Month', 'Day', 'Hour', 'Minute', 'Second'];
            const fields = names.map((name, index) => tag(name, Number(values[index])));
            const time = tag(`${clock}DateTime`, tag('Time', fields.slice(3)), tag('Date', fields.slice(0, 3)));
            return tag('SystemDateAndTime', time);
        },
        GetServices() {
            const offer = (name) => tag('Service', tag('Namespace', SERVICES[name]), tag('XAddr', addressOf(name)));
            return profileT ? offered.map(offer).join('') : null;
        },
        GetCapabilities() {
            const names = { media: 'Media', events: 'Events', ptz: 'PTZ' };
            const offer = (name) => tag(names[name], tag('XAddr', addressOf(name)));
            return profileT ? null : tag('Capabilities', offered.map(offer));
        },
        GetDeviceInformation: () => tag('Manufacturer', 'Acme') + tag('Model', 'Eye 2'),
        GetProfiles: () => streams.map((stream, index) => profile(stream, index, traits)).join(''),
        GetStreamUri(element) {
            const { url } = streams[element(SERVICES[offered[0]], 'ProfileToken').text];
            const uri = tag('Uri', url.replace('127.0.0.1', 'localhost').replaceAll('&', '&amp;'));
            return profileT ? uri : tag('MediaUri', uri);
        },
        ContinuousMove(element) {
            const [{ x, y }, timeout] = [element(SCHEMA, 'PanTilt').attributes, element(SERVICES.ptz, 'Timeout')];
            if (timeout && !takesTimeout) return null;
            return obey(`${x.value},${y.value}${timeout ? ` for ${timeout.text}` : ''}`);
        },
        Stop: () => (hasStop ? obey('stop') : null),
        CreatePullPointSubscription() {
            const times = ['CurrentTime', 'TerminationTime'].map((name) =>
                tag(name, new Date(camera.now()).toISOString()),
            );
            return tag('SubscriptionReference', tag('Address', addressOf('events'))) + times.join('');
        },
        PullMessages: () => camera.events.splice(0).map(motionMessage).join(''),
    };
}
