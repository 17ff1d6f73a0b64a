import type { StoreApi } from 'zustand/vanilla';

import { SerialConsole } from '@/console/serialConsole';
import type { FlashDeps } from '@/flashing/deps';
import { createDrafts, dropDeletedEntries, type Drafts } from '@/flashing/drafts';
import { trackKnownBoards, type KnownBoards } from '@/flashing/knownBoards';
import { FlashSession } from '@/flashing/session';
import type { Services } from '@/platform/services';
import { openStorage, type Storage } from '@/storage/storage';
import { PortOwner } from '@/usb/portOwner';

/** The app's long-lived parts. Screens render their stores and call their methods. */
export interface Runtime {
  services: Services;
  storage: Storage;
  port: PortOwner;
  serialConsole: SerialConsole;
  flashDeps: FlashDeps;
  session: FlashSession;
  knownBoards: KnownBoards;
  drafts: StoreApi<Drafts>;
}

const started = new WeakMap<Services, Promise<Runtime>>();

/** Android can mount the app anew while a flash runs on, so the runtime outlives the screens. */
export function runtimeFor(services: Services): Promise<Runtime> {
  const runtime = started.get(services) ?? startRuntime(services);
  started.set(services, runtime);
  return runtime;
}

async function startRuntime(services: Services): Promise<Runtime> {
  const { usb, clock } = services;
  const storage = await openStorage(services);
  const port = new PortOwner(usb, clock);
  const serialConsole = new SerialConsole({ port, clock, storage });
  const flashDeps: FlashDeps = { ...services, port, storage };
  const session = new FlashSession(flashDeps);
  const knownBoards = trackKnownBoards(session);
  const drafts = createDrafts();
  storage.library.store.subscribe((library) => dropDeletedEntries(drafts, library));

  // Listing USB devices can block for seconds, so the screens do not wait for it.
  void port.start();

  return { services, storage, port, serialConsole, flashDeps, session, knownBoards, drafts };
}
