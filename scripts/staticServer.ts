import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

export interface StaticServer {
    url: string;
    close(): void;
}

/** Serves a web export on a free loopback port, with index.html for every unknown path. */
export async function startStaticServer(directory: string): Promise<StaticServer> {
    const server = createServer(sirv(directory, { single: true, ignores: false })).listen(0, '127.0.0.1');
    await once(server, 'listening');
    return {
        url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
        close: () => server.close().closeAllConnections(),
    };
}
