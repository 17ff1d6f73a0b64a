import { useRuntime } from '@/hooks/useRuntime';
import type { Runtime } from '@/runtime';
import type { ImportDeps } from '@/storage/importing/deps';
import { Dialogue } from '@/storage/importing/dialogue';

const byRuntime = new WeakMap<Runtime, ImportDeps>();

function depsFor(runtime: Runtime): ImportDeps {
  const { services, storage } = runtime;
  const deps = byRuntime.get(runtime) ?? {
    storage,
    dialogue: new Dialogue(services.clock),
    md5: services.md5,
    pickFiles: (options) => services.pickFiles(options),
  };
  byRuntime.set(runtime, deps);
  return deps;
}

/** Every screen shares one dialogue, whose steps `ImportHost` shows. */
export function useImportDeps(): ImportDeps {
  return depsFor(useRuntime());
}
