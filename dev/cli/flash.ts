import { toBootpinError } from '@/base/errors';
import { formatSize } from '@/base/format';
import type { Finding } from '@/flashing/review';
import { FlashSession, isRunning } from '@/flashing/session';

import { type Command, depsFor, progressPrinter } from './command';
import { readFlashArguments } from './flashArguments';

/** Why the CLI stopped at the review, where the app would wait for the user. */
type Refusal = 'BLOCKED' | 'NOT_CONFIRMED';

export const flash: Command = (args, signal) =>
  runSession(args, signal).catch((thrown: unknown) => {
    const { code, message } = toBootpinError(thrown, 'INPUT_REFUSED');
    console.error(message);
    return { ok: false, json: { result: 'failed', errorCode: code, findings: [], entries: [] } };
  });

const runSession: Command = async (args, signal) => {
  const { address, job, yes } = await readFlashArguments(args);
  const session = new FlashSession(await depsFor(address));
  const printProgress = progressPrinter();
  // A fix takes its finding off the list, but the report still has to show it.
  const findings = new Map<string, Finding>();
  let refusal: Refusal | undefined;

  session.store.subscribe((now, before) => {
    if (now.state !== before.state && isRunning(now.state)) console.error(now.state);
    printProgress(now);
    for (const finding of now.findings.filter(({ text }) => !findings.has(text))) {
      findings.set(finding.text, finding);
      console.error(`${finding.severity}: ${finding.text}`);
    }
    if (now.awaitingAnswer && !before.awaitingAnswer) refusal = answer(session, yes);
  });
  signal.addEventListener('abort', () => session.cancel());
  const record = await session.start(address, job);

  const { error, totalBytes, bytesSkipped } = session.store.getState();
  if (refusal) console.error(refusal === 'BLOCKED' ? 'Blocked.' : 'Add --yes to go on.');
  else if (error) console.error(error.message);
  else {
    const written = formatSize(totalBytes - bytesSkipped);
    console.error(`Verified: wrote ${written}, ${formatSize(bytesSkipped)} already matched.`);
  }

  const json = {
    result: refusal ? 'failed' : record?.result,
    errorCode: refusal ?? record?.errorCode,
    findings: [...findings.values()].map(({ code, severity, text }) => ({ code, severity, text })),
    entries: record?.entries.map(({ offset, sizeBytes, md5 }) => ({ offset, sizeBytes, md5 })),
  };
  return { ok: json.result === 'success', json };
};

function answer(session: FlashSession, yes: boolean): Refusal | undefined {
  const { findings } = session.store.getState();
  const isBlocked = findings.some(({ severity }) => severity === 'block');
  if (isBlocked || !yes) {
    session.cancel();
    return isBlocked ? 'BLOCKED' : 'NOT_CONFIRMED';
  }
  session.proceedWithDefaults();
  return undefined;
}
