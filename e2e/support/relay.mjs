import {once} from 'node:events';
import {connect, createServer} from 'node:net';

const HOST = '127.0.0.1';

/** The Wi-Fi between a phone and a companion on this computer. Pair the phone with the relay, which has the companion's code. */
export const startRelay = async (companion) => {
    const sockets = new Set();
    let isCut = false;
    let isStalled = false;

    const carry = (from, to) => {
        sockets.add(from);
        from.on('data', (bytes) => to.write(bytes));
        from.on('end', () => to.end());
        from.on('error', () => to.destroy());
        from.on('close', () => sockets.delete(from));

        if (isStalled) {
            from.pause();
        }
    };

    const server = createServer({noDelay: true}, (phone) => {
        if (isCut) {
            phone.destroy();

            return;
        }

        const computer = connect({host: HOST, port: companion.port, noDelay: true});

        carry(phone, computer);
        carry(computer, phone);
    }).listen(0, HOST);

    /** Breaks every connection, and each new one until `restore`. */
    const cut = () => {
        isCut = true;
        sockets.forEach((socket) => socket.destroy());
    };

    await once(server, 'listening');

    return {
        host: HOST,
        port: server.address().port,
        token: companion.token,
        cut,

        /** Keeps the connections open, and holds their bytes until `restore`. */
        stall: () => {
            isStalled = true;
            sockets.forEach((socket) => socket.pause());
        },

        restore: () => {
            isCut = isStalled = false;
            sockets.forEach((socket) => socket.resume());
        },

        stop: async () => {
            cut();
            await new Promise((resolve) => server.close(resolve));
        },
    };
};
