import type { NetworkInterfaceInfo } from 'node:os';

export interface DevNetwork {
    /** The interface that the server listens on. */
    listenHost: string;
    /** The address at which the app reaches this computer. */
    publicHost: string;
    expoFlags: string[];
}

export const LOOPBACK_NETWORK: DevNetwork = {
    listenHost: '127.0.0.1',
    publicHost: '127.0.0.1',
    expoFlags: ['--web', '--localhost'],
};

/** `preferredHost` chooses the address on a computer with several networks. */
export function createLanNetwork(interfaces: NodeJS.Dict<NetworkInterfaceInfo[]>, preferredHost?: string): DevNetwork {
    const addresses = Object.values(interfaces).flatMap((interfaceAddresses) => interfaceAddresses ?? []);
    const publicHost =
        preferredHost ?? addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
    if (!publicHost) {
        throw new Error('--lan requires an IPv4 address on a local network, and this computer has none');
    }
    return { listenHost: '0.0.0.0', publicHost, expoFlags: ['--lan'] };
}
