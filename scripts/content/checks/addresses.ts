import { BlockList, isIPv4, isIPv6 } from 'node:net';

import { createProblems, type Problem } from '../problems';
import { listQuestions, type Sources } from '../sources';
import { listBodyTexts } from '../text/sourceText';

const IPV4_CANDIDATE = /(?<![\d.])\d{1,3}(?:\.\d{1,3}){3}(?!\.?\d)/g;
const IPV6_CANDIDATE = /(?<![\w:])[\da-f]{4}(?:::?[\da-f]{1,4})*(?:::)?/gi;
const DOTTED_NAME = /[a-z\d-]+(?:\.[a-z\d-]+)+/gi;
/** Not the full IANA list: .sh, .py, .zip and .info are more often file extensions or log levels. */
const PUBLIC_DOMAIN = /\.(?:com|net|org|edu|gov|mil|io|co|ai|biz|xyz|top|site|online|cloud|us|uk|de|fr|eu|ru|cn)$/;
const EXAMPLE_DOMAIN = /(?:^|\.)example\.(?:com|net|org)$/i;

const allowedAddresses = new BlockList();
// Reserved for documentation by RFC 5737 and RFC 3849.
allowedAddresses.addSubnet('192.0.2.0', 24);
allowedAddresses.addSubnet('198.51.100.0', 24);
allowedAddresses.addSubnet('203.0.113.0', 24);
allowedAddresses.addSubnet('2001:db8::', 32, 'ipv6');
// These identify nobody's host: "any" and wildcard masks, loopback, and subnet masks.
allowedAddresses.addSubnet('0.0.0.0', 8);
allowedAddresses.addSubnet('127.0.0.0', 8);
allowedAddresses.addSubnet('255.0.0.0', 8);

function findRealAddresses(text: string): string[] {
    const ipv4Addresses = (text.match(IPV4_CANDIDATE) ?? []).filter(isIPv4);
    const ipv6Addresses = (text.match(IPV6_CANDIDATE) ?? []).filter(isIPv6);
    return [
        ...ipv4Addresses.filter((address) => !allowedAddresses.check(address, 'ipv4')),
        ...ipv6Addresses.filter((address) => !allowedAddresses.check(address, 'ipv6')),
    ];
}

function findRealDomains(text: string): string[] {
    return (text.match(DOTTED_NAME) ?? []).filter((name) => PUBLIC_DOMAIN.test(name) && !EXAMPLE_DOMAIN.test(name));
}

/** Explanations and notes are exempt, because they may teach a real range such as 10.0.0.0/8. */
export function checkAddresses(sources: Sources): Problem[] {
    return listQuestions(sources).flatMap((question) => {
        const text = [question.prompt, question.exhibit ?? '', ...listBodyTexts(question)].join('\n');
        const messages = new Set([
            ...findRealAddresses(text).map(
                (address) => `${address} is outside 192.0.2.0/24, 198.51.100.0/24, 203.0.113.0/24 and 2001:db8::/32`,
            ),
            ...findRealDomains(text).map(
                (domain) => `${domain} is not under example.com, example.net, example.org or .example`,
            ),
        ]);
        return createProblems(question, [...messages]);
    });
}
