import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const MODULES = join(__dirname, '..');
const FUNCTION = /\b(Async)?Function\("(\w+)"\) \{(?: ((?:\w+: [\w<>]+(?:, )?)+) ->)?/g;

const quoted = (text: string) => [...text.matchAll(/"(\w+)"/g)].map(([, word]) => word);

function readDefinition(folder: string) {
  const config = JSON.parse(readFileSync(join(folder, 'expo-module.config.json'), 'utf8'));
  const file = join(folder, 'android/src/main/java', ...config.android.modules[0].split('.'));
  const source = readFileSync(`${file}.kt`, 'utf8');
  return {
    folder,
    name: source.match(/\bName\("(\w+)"\)/)[1],
    events: quoted(source.match(/\bEvents\(.*\)/)[0]),
    functions: [...source.matchAll(FUNCTION)].map(([, async, name, parameters]) => ({
      name,
      isAsync: Boolean(async),
      // Expo supplies the promise itself.
      parameters: (parameters?.split(', ') ?? []).filter((text) => !text.endsWith(': Promise')),
    })),
    packageSource: readdirSync(join(file, '..'))
      .filter((name) => name.endsWith('.kt'))
      .map((name) => readFileSync(join(file, '..', name), 'utf8'))
      .join('\n'),
  };
}

/** What each local module's Kotlin declares to JavaScript. */
export const KOTLIN_MODULES = readdirSync(MODULES)
  .map((name) => join(MODULES, name))
  .filter((folder) => existsSync(join(folder, 'expo-module.config.json')))
  .map(readDefinition);
