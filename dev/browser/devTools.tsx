import './frame.css';

import { createRoot } from 'react-dom/client';

import type { Services } from '@/platform/services';
import { runtimeFor, type Runtime } from '@/runtime';
import { fillWithDemoData } from '@dev/demo';
import { DevPanel } from '@dev/panel/DevPanel';
import type { Workbench } from '@dev/sim/workbench';

import { chooseFiles, type Phone } from './browserServices';
import { wipeBrowserStores } from './browserStores';

interface StandIns {
  workbench: Workbench;
  services: Services;
  phone: Phone;
}

/** What the Chromium tests and benchmarks drive, as `window.bootpinDev`. */
interface DevTools extends StandIns {
  runtime(): Promise<Runtime>;
  addDemoData(size: 'few' | 'full'): Promise<void>;
}

declare global {
  interface Window {
    bootpinDev: DevTools;
  }
}

/** The address takes `?board=NAME` or `?board=none`, and `?panel=off` for the app alone. */
export function mountDevTools(standIns: StandIns): void {
  const { workbench, services, phone } = standIns;
  const query = new URLSearchParams(location.search);
  const tools: DevTools = {
    ...standIns,
    runtime: () => runtimeFor(services),
    addDemoData: async (size) => fillWithDemoData((await runtimeFor(services)).storage, size),
  };
  window.bootpinDev = tools;

  const board = query.get('board') ?? undefined;
  if (board !== 'none') workbench.plug(board);
  if (query.get('panel') === 'off') return;

  const actions = [
    { label: 'Open with Bootpin…', onPress: async () => phone.openWith(await chooseFiles(true)) },
    { label: 'Add demo data', onPress: () => tools.addDemoData('few') },
    { label: 'Add 10,000 records', onPress: () => tools.addDemoData('full') },
    { label: 'Fill the disk', onPress: () => (phone.diskFull = true) },
    { label: 'Free the disk', onPress: () => (phone.diskFull = false) },
    { label: 'Fresh install', onPress: () => wipeBrowserStores().then(() => location.reload()) },
  ];
  document.documentElement.classList.add('framed');
  createRoot(document.body.appendChild(document.createElement('aside'))).render(
    <details open={matchMedia('(min-width: 820px)').matches}>
      <summary>Simulator</summary>
      <DevPanel workbench={workbench} actions={actions} />
    </details>,
  );
}
