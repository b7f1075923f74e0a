import { createSampleSource } from '@parliament/minutes/sample';
import { NO_RATE_LIMITS, startServer } from '../../../server/src/start.ts';

const database = { dataDir: process.argv[2] };
process.send((await startServer({ source: createSampleSource(), limits: NO_RATE_LIMITS, database })).url);
process.on('disconnect', () => process.exit());
