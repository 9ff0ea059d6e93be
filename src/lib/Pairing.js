import {readHost} from './Address';

export const DEFAULT_PORT = 8765;

const MAX_HOSTS = 8;
const CODE = /^[0-9A-HJKMNP-TV-Z]{8}$/;

// React Native's URL class finds no host in a ws:// link.
const LINK = /^(?:([a-z]+):\/\/)?([^/?#]*)[^?#]*(?:\?([^#]*))?/i;
const HOST_AND_PORT = /^(\[.*\]|[^:]*):([^:]*)$/;
const SPACE_BEFORE_PORT = /^([^:]*[^:\s])\s+(\d{4,5})\s*$/;

const splitLink = (text) => {
    const [, scheme = '', authority, query = ''] = LINK.exec(text);
    const [, host = authority, port] = HOST_AND_PORT.exec(authority) ?? [];
    const fields = new Map(query.split('&').map((field) => field.split('=')));
    const alternatives = fields.get('alt')?.replace(/%3A/gi, ':').split(/,|%2C/i) ?? [];

    return {scheme: scheme.toLowerCase(), hosts: [host, ...alternatives.filter(Boolean)], port, code: fields.get('token')};
};

const readHosts = (texts) => {
    const results = texts.map(readHost);
    const errors = results.map(({error}) => error).filter(Boolean);

    if (errors.length > 0) {
        return {error: errors.includes('publicAddress') ? 'publicAddress' : 'hostInvalid'};
    }

    return {hosts: [...new Set(results.map(({host}) => host))].slice(0, MAX_HOSTS)};
};

const readPort = (text) => (/^\d{1,5}$/.test(text) && Number(text) >= 1 && Number(text) <= 65535 ? Number(text) : null);

// Crockford's alphabet has no O, I or L: whoever types one has seen 0 or 1.
const readCode = (text) => {
    const code = text
        .toUpperCase()
        .replace(/[-\u2010-\u2015\u2212]/g, '')
        .replace(/O/g, '0')
        .replace(/[IL]/g, '1');

    return CODE.test(code) ? code : null;
};

// Folds full-width characters, and drops spaces and the invisible marks that come along with pasted text.
const tidy = (typed) =>
    String(typed ?? '')
        .normalize('NFKC')
        .replace(/[\s\u200b-\u200f\u202a-\u202e]/g, '');

// Number pads offer a comma or an ideographic stop for the dot, and routers show addresses padded with zeros.
const tidyHost = (host) => {
    const dotted = host.replace(/[,\u3002]/g, '.');

    return /^\d{1,3}(\.\d{1,3}){3}$/.test(dotted) ? dotted.split('.').map(Number).join('.') : dotted;
};

export const parsePairingText = (text) => {
    const link = splitLink(text.trim());
    const {hosts, error} = readHosts(link.hosts);
    const port = readPort(link.port);
    const token = readCode(link.code ?? '');

    if (link.scheme !== 'ws' || !port || !token || error === 'hostInvalid') {
        return {error: 'notOurs'};
    }

    return error ? {error} : {hosts, port, token};
};

// A port or a code inside the host field is newer than what the other two fields remember, so it wins.
export const parseManualEntry = (entry) => {
    const link = splitLink(tidy(entry.host?.replace(SPACE_BEFORE_PORT, '$1:$2')));
    const {hosts, error} = link.hosts[0] ? readHosts(link.hosts.map(tidyHost)) : {error: 'hostMissing'};
    const port = readPort(link.port || tidy(entry.port) || DEFAULT_PORT);
    const code = link.code || tidy(entry.code);
    const token = readCode(code);

    if (hosts && port && token) {
        return {hosts, port, token};
    }

    return {
        errors: {
            ...(error && {host: error}),
            ...(!port && {port: 'portInvalid'}),
            ...(!token && {code: code ? 'codeInvalid' : 'codeMissing'}),
        },
    };
};
