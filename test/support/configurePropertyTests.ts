import { configureGlobal } from 'fast-check';

// A fixed seed keeps CI repeatable. Set PROPERTY_SEED to explore other inputs.
configureGlobal({ seed: Number(process.env.PROPERTY_SEED ?? 701) });
