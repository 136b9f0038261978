import * as fc from 'fast-check';

// A fixed seed makes a failure repeat on every machine. Set SEED to explore others.
fc.configureGlobal({ seed: Number(process.env['SEED'] ?? 1) });
