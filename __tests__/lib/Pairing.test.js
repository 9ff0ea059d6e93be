import fc from 'fast-check';
import {isLocalAddress, sharesNetwork} from '../../src/lib/Address';
import {DEFAULT_PORT, parseManualEntry, parsePairingText} from '../../src/lib/Pairing';
import vectors from '../vectors/addresses.json';

const SEEDED = {seed: 8765, numRuns: 500};
const TOKEN = 'K7M2Q9X0';
const CLEAN = {hosts: ['192.168.1.20'], port: 8765, token: TOKEN};

const byte = fc.nat(255);
const localOctets = fc.oneof(
    fc.tuple(fc.constant(10), byte, byte, byte),
    fc.tuple(fc.constant(172), fc.integer({min: 16, max: 31}), byte, byte),
    fc.tuple(fc.constant(192), fc.constant(168), byte, byte),
);
const publicOctets = fc.tuple(
    byte.filter((first) => ![10, 127, 169, 172, 192].includes(first)),
    byte,
    byte,
    byte,
);
const localHost = localOctets.map((octets) => octets.join('.'));
const anyPort = fc.integer({min: 1, max: 65535});
const anyToken = fc.string({unit: fc.constantFrom(...'0123456789ABCDEFGHJKMNPQRSTVWXYZ'), minLength: 8, maxLength: 8});

const bracket = (host) => (host.includes(':') ? `[${host}]` : host);
const fullWidth = (text) => text.replace(/[!-~]/g, (character) => String.fromCharCode(character.charCodeAt(0) + 0xfee0));
const qr = (host, alt) => `ws://${bracket(host)}:8765/?token=${TOKEN}${alt ? `&alt=${alt}` : ''}`;

const spellingsOf = (octets) => {
    const whole = octets.reduce((sum, octet) => sum * 256 + octet);
    const hex = (value) => value.toString(16);

    return [
        octets.join('.'),
        `0x${hex(whole)}`,
        `00${whole.toString(8)}`,
        octets.map((octet) => `0x${hex(octet)}`).join('.'),
        octets.map((octet) => `000${octet.toString(8)}`).join('.'),
        `::ffff:${octets.join('.')}`,
        `::ffff:${hex(Math.floor(whole / 65536))}:${hex(whole % 65536)}`,
    ];
};

describe('addresses', () => {
    test.each(vectors.local)('%s is local', (address) => {
        expect(isLocalAddress(address)).toBe(true);
        expect(parsePairingText(qr(address))).toHaveProperty('hosts');
    });

    test.each(vectors.public)('%s is declined', (address) => {
        expect(isLocalAddress(address)).toBe(false);
        expect(parsePairingText(qr(address))).toEqual({error: 'publicAddress'});
        expect(parseManualEntry({host: address, port: '', code: TOKEN})).toEqual({errors: {host: 'publicAddress'}});
    });

    test('a public address is declined in any spelling, also as an alternative', () => {
        fc.assert(
            fc.property(publicOctets, (octets) => {
                spellingsOf(octets).forEach((host) => {
                    expect(parsePairingText(qr(host))).toEqual({error: 'publicAddress'});
                    expect(parsePairingText(qr('192.168.1.20', `10.0.0.5,${host}`))).toEqual({error: 'publicAddress'});
                    expect(parseManualEntry({host, port: '', code: TOKEN})).toEqual({errors: {host: 'publicAddress'}});
                });
            }),
            {...SEEDED, numRuns: 200},
        );
    });

    test.each(['010.0.0.1', '3405803785', '203.28937', 'example.com', '192.168.1.20.example.com', 'studio.local.example.com'])(
        'so is %s in a QR code',
        (host) => {
            expect(parsePairingText(qr(host))).toEqual({error: 'publicAddress'});
        },
    );

    test.each([
        ['192.168.1.20', {type: 'wifi', ipAddress: '192.168.1.30', subnet: '255.255.255.0'}, true],
        ['192.168.2.20', {type: 'wifi', ipAddress: '192.168.1.30', subnet: '255.255.255.0'}, false],
        ['192.168.2.20', {type: 'wifi', ipAddress: '192.168.1.30', subnet: '255.255.252.0'}, true],
        ['192.168.1.20', {type: 'wifi', ipAddress: 'fe80::1', subnet: null}, null],
        ['studio.local', {type: 'wifi', ipAddress: '192.168.1.30', subnet: '255.255.255.0'}, null],
        ['studio.local', {type: 'cellular', ipAddress: null, subnet: null}, false],
        ['127.0.0.1', {type: 'none', ipAddress: null, subnet: null}, true],
    ])('%s seen from %j shares the network: %s', (host, network, expected) => {
        expect(sharesNetwork(host, network)).toBe(expected);
    });
});

describe('a QR code', () => {
    test('gives back whatever the companion wrote', () => {
        fc.assert(
            fc.property(fc.uniqueArray(localHost, {minLength: 1, maxLength: 8}), anyPort, anyToken, (hosts, port, token) => {
                const alt = hosts.length > 1 ? `&alt=${hosts.slice(1)}` : '';

                expect(parsePairingText(`ws://${hosts[0]}:${port}/?token=${token}${alt}`)).toEqual({hosts, port, token});
            }),
            SEEDED,
        );
    });

    test('may have IPv6 hosts, escaped commas, repeats and fields of a later version', () => {
        expect(parsePairingText(`${qr('FD00:0::5', '10.0.0.5%2Cfe80::1%en0,[fd00::5],10.0.0.5')}&name=x\n`).hosts).toEqual(['fd00::5', '10.0.0.5', 'fe80::1']);
    });

    test.each([
        '',
        'https://example.com/menu',
        'WIFI:S:Studio;T:WPA;P:secret;;',
        'ws://192.168.1.20:8765/',
        'ws://192.168.1.20:8765/?token=short',
        `http://192.168.1.20:8765/?token=${TOKEN}`,
        `ws://192.168.1.20:70000/?token=${TOKEN}`,
        `ws://192.168.1.20@example.com:8765/?token=${TOKEN}`,
        `ws://example.com\\.local:8765/?token=${TOKEN}`,
        qr('0xc0a80114'),
    ])('%j is somebody else’s', (text) => {
        expect(parsePairingText(text)).toEqual({error: 'notOurs'});
    });
});

describe('typed fields', () => {
    test.each([
        [' 192.168. 1.20 ', ' 8765 ', 'k7m2-q9x0'],
        ['192.168.1.20:8765', '9000', 'K7M2 Q9XO'],
        ['192.168.1.20:', 8765, 'k7m2–q9xo'],
        ['http://192.168.1.20:8765/', '', TOKEN],
        ['WS://192.168.1.20', '', TOKEN],
        [`\u202aws://192.168.1.20:8765/?token=${TOKEN}\u202c`, '1', 'AAAAAAAA'],
        ['１９２。１６８．１．２０', '８７６５', 'ｋ７ｍ２－ｑ９ｘ０'],
        ['192,168,1,20', '', TOKEN],
        ['192.168.1.20 8765', '1', TOKEN],
        ['192.168.001.020', '', TOKEN],
    ])('%j, %j and %j read as clean input does', (host, port, code) => {
        expect(parseManualEntry({host, port, code})).toEqual(CLEAN);
    });

    test.each([
        ['Studio-Mac.local.', 'studio-mac.local'],
        ['localhost', 'localhost'],
        ['fd00::5', 'fd00::5'],
        ['[fd00::5]:8765', 'fd00::5'],
    ])('%s is the host %s', (typed, host) => {
        expect(parseManualEntry({host: typed, port: '', code: 'il000000'})).toEqual({hosts: [host], port: DEFAULT_PORT, token: '11000000'});
    });

    test.each([
        [
            {host: ' ', code: ''},
            {host: 'hostMissing', code: 'codeMissing'},
        ],
        [{host: '192.168.1'}, {host: 'hostInvalid'}],
        [{host: '192.168.1.256'}, {host: 'hostInvalid'}],
        [{host: 'my computer'}, {host: 'hostInvalid'}],
        [{host: '192.168.1.20:http'}, {port: 'portInvalid'}],
        [{port: '0'}, {port: 'portInvalid'}],
        [{port: '65536'}, {port: 'portInvalid'}],
        [{port: '1e3'}, {port: 'portInvalid'}],
        [{code: 'K7M2Q9X'}, {code: 'codeInvalid'}],
        [{code: 'K7M2Q9XU'}, {code: 'codeInvalid'}],
    ])('%j names its fault', (fields, errors) => {
        expect(parseManualEntry({host: '192.168.1.20', port: '8765', code: TOKEN, ...fields})).toEqual({errors});
    });

    test('any mix of typing habits gives the clean result', () => {
        const habit = fc.constantFrom(
            (text) => text,
            (text) => ` ${text}\t`,
            (text) => text.toLowerCase(),
            (text) => [...text].join(' '),
            fullWidth,
        );
        const scheme = fc.constantFrom('', 'ws://', 'http://');

        fc.assert(
            fc.property(localHost, anyPort, anyToken, scheme, fc.boolean(), habit, habit, (host, port, token, prefix, isJoined, first, second) => {
                const type = (text) => first(second(text));
                const entry = {host: type(prefix + (isJoined ? `${host}:${port}` : host)), port: isJoined ? '' : type(`${port}`), code: type(token)};

                expect(parseManualEntry(entry)).toEqual({hosts: [host], port, token});
            }),
            SEEDED,
        );
    });
});

test('no damaged text throws, or gives a host that a URL parser would read as anything but local', () => {
    const original = qr('192.168.1.20', '10.0.0.5,fd00::5,studio.local');
    const edit = fc.tuple(fc.nat(original.length), fc.nat(3), fc.oneof(fc.constantFrom(...'0189x.:@/\\%#[],'), fc.string({unit: 'binary', maxLength: 3})));

    fc.assert(
        fc.property(fc.array(edit, {minLength: 1, maxLength: 3}), (edits) => {
            const text = edits.reduce((damaged, [at, removed, added]) => damaged.slice(0, at) + added + damaged.slice(at + removed), original);
            const hosts = [parsePairingText(text), parseManualEntry({host: text, port: '', code: TOKEN})].flatMap((result) => result.hosts ?? []);

            hosts.forEach((host) => {
                expect(new URL(`http://${bracket(host)}/`).hostname).toBe(bracket(host));
                expect(isLocalAddress(host) || host.endsWith('.local')).toBe(true);
            });
        }),
        {...SEEDED, numRuns: 3000},
    );
});
