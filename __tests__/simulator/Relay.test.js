/** @jest-environment node */
import {once} from 'node:events';
import {createServer} from 'node:http';
import {relay, relayTarget} from '../../simulator/server/Relay.mjs';

const servers = [];

const serve = async (handler) => {
    const server = createServer(handler).listen(0, '127.0.0.1');

    servers.push(server);
    await once(server, 'listening');

    return `http://127.0.0.1:${server.address().port}`;
};

const fetchThroughRelay = async (handler, path = '/recordings/a') =>
    fetch(`${await serve(relay)}/?${new URLSearchParams({url: `${await serve(handler)}${path}`})}`, {headers: {Authorization: 'Bearer CODE'}});

afterEach(() => servers.splice(0).forEach((server) => server.close().closeAllConnections()));

test('passes on the code, and brings back the status and the body', async () => {
    const response = await fetchThroughRelay((request, answer) => answer.writeHead(401).end(`${request.url} ${request.headers.authorization}`));

    expect([response.status, await response.text()]).toEqual([401, '/recordings/a Bearer CODE']);
});

test('a download that is cut stays cut', async () => {
    const cut = (_, answer) => answer.writeHead(200, {'Content-Length': 100}).write('half', () => answer.destroy());

    await expect(fetchThroughRelay(cut).then((response) => response.text())).rejects.toMatchObject({name: 'TypeError'});
});

test('asks for nothing but recordings', async () => {
    const handler = jest.fn();

    expect((await fetchThroughRelay(handler, '/recordings/../other')).status).toBe(403);
    expect(handler).not.toHaveBeenCalled();
});

test.each(['http://192.0.2.1/recordings/a', 'http://127.0.0.1.example/recordings/a', 'file:///recordings/a', 'nonsense', null])(
    '%s is no target',
    (address) => {
        expect(relayTarget(address)).toBeNull();
    },
);
