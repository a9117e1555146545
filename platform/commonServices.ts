import { randomUUID } from 'expo-crypto';
import type { Services } from '../lib/services';
import { bundledContent } from './bundledContent';
import { systemClock } from './systemClock';

/** The services that work alike on phones and in browsers. */
export const commonServices: Pick<Services, 'clock' | 'createId' | 'random' | 'content'> = {
    clock: systemClock,
    createId: randomUUID,
    random: Math.random,
    content: bundledContent,
};
