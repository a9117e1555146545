import { expect, test } from 'vitest';
import { parseConfig } from './config';

const REQUIRED_VARIABLES = {
    DATABASE_URL: 'postgres://localhost/saltdeck',
    SMTP_URL: 'smtp://localhost:25',
    MAIL_FROM: 'sign-in@saltdeck.test',
    AUTH_SECRET: 's'.repeat(32),
};

test('by default the server listens on loopback and trusts no origin or proxy', () => {
    const config = parseConfig(REQUIRED_VARIABLES);
    expect(config).toMatchObject({ HOST: '127.0.0.1', ALLOWED_ORIGINS: [] });
    expect(config.TRUST_PROXY).toBeUndefined();
});

test.each(Object.keys(REQUIRED_VARIABLES))('an empty %s is reported as missing', (name) => {
    expect(() => parseConfig({ ...REQUIRED_VARIABLES, [name]: '' })).toThrow(`${name}: Required, but not set`);
});

test.each([
    ['AUTH_SECRET', 'short'],
    ['PORT', 'eighty'],
    ['SMTP_URL', 'localhost:25'],
    ['ALLOWED_ORIGINS', '*'],
    ['TRUST_PROXY', 'true'],
])('%s=%s is refused by name', (name, value) => {
    expect(() => parseConfig({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(name);
});
