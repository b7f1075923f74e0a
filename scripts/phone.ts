import { ARGUMENTS, MOBILE, run } from './lib/commands.ts';

run('expo', ['start', ...ARGUMENTS], { cwd: MOBILE });
