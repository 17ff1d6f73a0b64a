// Serves a simulated board for the dev CLI or esptool: tsx dev/sim/tcpBoard.ts [PRESET] [--port N]
import { parseArgs } from 'node:util';

import { presetOptions } from './presets';
import { serveBoard } from './tcp';

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { port: { type: 'string', default: '5555' } },
  });
  const preset = positionals.join(' ') || 'ESP32';
  const { address } = await serveBoard(presetOptions(preset), Number(values.port));
  console.log(`A simulated board (${preset}) waits in download mode at ${address}.`);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
