import { execFileSync } from 'node:child_process';

/** Returns the standard output of command. Throws when its exit status is not 0. */
export function runCommand(command: string, args: string[], env = process.env): string {
  return execFileSync(command, args, { encoding: 'utf8', env, maxBuffer: Infinity });
}
