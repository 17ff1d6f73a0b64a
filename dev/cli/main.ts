import { toBootpinError } from '@/base/errors';

import { type Command, type CommandResult, usageError } from './command';

// Loaded when called, so that no command starts slowly for the sake of another's libraries.
const COMMANDS = new Map<string, () => Promise<Command>>([
  ['identify', async () => (await import('./identify')).identify],
  ['flash', async () => (await import('./flash')).flash],
  ['backup', async () => (await import('./backup')).backup],
  ['inspect', async () => (await import('./inspect')).inspect],
]);

async function run([name, ...args]: string[]): Promise<CommandResult> {
  const interruption = new AbortController();
  process.once('SIGINT', () => interruption.abort());
  try {
    const command = await COMMANDS.get(name)?.();
    if (!command) throw usageError();
    return await command(args, interruption.signal);
  } catch (thrown) {
    const { code, message } = toBootpinError(thrown, 'INPUT_REFUSED');
    console.error(message);
    return { ok: false, json: { result: 'failed', errorCode: code, error: message } };
  }
}

void run(process.argv.slice(2)).then(({ ok, json }) => {
  console.log(JSON.stringify(json));
  process.exitCode = ok ? 0 : 1;
});
