import { join } from 'node:path';
import { ROOT } from './lib/commands.ts';
import { expoExport } from './lib/expo.ts';

// Hermes ships no compiler for Linux or Windows on Arm.
const bytecode = process.arch.startsWith('arm') && process.platform !== 'darwin' ? ['--no-bytecode'] : [];

expoExport([
  '--platform',
  'ios',
  '--platform',
  'android',
  '--output-dir',
  join(ROOT, 'build/phones'),
  ...bytecode,
]);
