import ipaddr from 'ipaddr.js';

const LOCAL_RANGES = ['private', 'loopback', 'linkLocal', 'uniqueLocal'];
const NAME = /^([a-z0-9]([a-z0-9-]{0,61}[a-z0-9])?\.){1,8}[a-z]{2,63}$/;
const UNFINISHED_IPV4 = /^\d{1,3}(\.\d{1,3}){0,2}$/;

export const isLocalAddress = (text) => ipaddr.isValid(text) && LOCAL_RANGES.includes(ipaddr.process(text).range());

const readAddress = (text) => {
    if (!isLocalAddress(text)) {
        return {error: 'publicAddress'};
    }

    // Resolvers disagree about octal, hexadecimal and short forms, so those never reach one.
    if (ipaddr.IPv4.isValid(text) && !ipaddr.IPv4.isValidFourPartDecimal(text)) {
        return {error: 'hostInvalid'};
    }

    // A zone names an adapter of the computer, and Android throws on a URL that has one.
    return {host: ipaddr.process(text.split('%')[0]).toString()};
};

// Gives the one spelling of a host on the local network, or why the text is none.
export const readHost = (text) => {
    const host = text
        .toLowerCase()
        .replace(/^\[(.*)\]$/, '$1')
        .replace(/\.$/, '');

    if (ipaddr.isValid(host) && !UNFINISHED_IPV4.test(host)) {
        return readAddress(host);
    }

    if (NAME.test(host)) {
        return host.endsWith('.local') ? {host} : {error: 'publicAddress'};
    }

    return host === 'localhost' ? {host} : {error: 'hostInvalid'};
};

export const formatAuthority = (host, port) => (host.includes(':') ? `[${host}]:${port}` : `${host}:${port}`);

// Whether the phone is on the host's network: true, false, or null when that cannot be told.
export const sharesNetwork = (host, {type, ipAddress, subnet}) => {
    if (host === 'localhost' || (ipaddr.isValid(host) && ipaddr.parse(host).range() === 'loopback')) {
        return true;
    }

    if (type === 'none' || type === 'cellular') {
        return false;
    }

    if (![host, ipAddress, subnet].every((text) => text && ipaddr.IPv4.isValid(text))) {
        return null;
    }

    return ipaddr.parse(host).match(ipaddr.parse(ipAddress), ipaddr.parse(subnet).prefixLengthFromSubnetMask());
};
