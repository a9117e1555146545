import { expect, test } from 'vitest';
import { createLanNetwork } from './network';

const LOOPBACK_INTERFACE = [{ family: 'IPv4', internal: true, address: '127.0.0.1' }];
const WIFI_INTERFACE = [
    { family: 'IPv6', internal: false, address: '2001:db8::7' },
    { family: 'IPv4', internal: false, address: '192.0.2.7' },
];

test('--lan gives the app the first external IPv4 address', () => {
    expect(createLanNetwork({ lo: LOOPBACK_INTERFACE, wlan0: WIFI_INTERFACE }).publicHost).toBe('192.0.2.7');
});

test('--lan fails clearly without a network', () => {
    expect(() => createLanNetwork({ lo: LOOPBACK_INTERFACE })).toThrow('--lan requires an IPv4 address');
});
