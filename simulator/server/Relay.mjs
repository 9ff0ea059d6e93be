import {get} from 'node:http';
import {pipeline} from 'node:stream';

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

/** The address as a URL if it names a recording on this computer, else null. */
export const relayTarget = (address) => {
    const url = URL.canParse(address) ? new URL(address) : null;

    return url?.protocol === 'http:' && LOOPBACK.test(url.hostname) && url.pathname.startsWith('/recordings/') ? url : null;
};

/** Fetches a recording for the page. A phone needs no CORS headers, so the companion sends none. */
export const relay = (request, response) => {
    const target = relayTarget(new URL(request.url, 'http://localhost').searchParams.get('url'));

    if (!target) {
        response.writeHead(403).end('The simulator downloads only from a companion on this computer, at 127.0.0.1.');

        return;
    }

    const upstream = get(target, {headers: {authorization: request.headers.authorization ?? ''}, agent: false}, (answer) => {
        response.writeHead(answer.statusCode, {'cache-control': 'no-store'});
        pipeline(answer, response, () => {});
    });

    upstream.on('error', () => response.destroy());
    response.on('close', () => upstream.destroy());
};
