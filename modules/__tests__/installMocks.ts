import { KOTLIN_MODULES } from './kotlinDefinitions';

// Import this first. jest-expo turns each entry into an event emitter with jest.fn() members, and
// since the names come from the Kotlin source, calling one that it lacks fails as on a phone.
for (const { name, functions } of KOTLIN_MODULES) {
  globalThis.expo.modules[name] = Object.fromEntries(
    functions.map((fn) => [fn.name, fn.isAsync ? async () => null : () => null]),
  );
}
