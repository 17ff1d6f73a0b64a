/** Longer values are not worked out, so that variables made of variables cannot run away. */
const MAX_VALUE_LENGTH = 2048;
const MAX_GROWTH = 4 * MAX_VALUE_LENGTH;

const BATCH_ASSIGNMENT = /^\s*(?:(?:if|for)\s.{1,300}?[\s(])?@?set\s+(\/[ap]\s+)?("?)(\w+)=(.*)/i;
/** sh, PowerShell and make. */
const ASSIGNMENT =
  /^\s*(?:[^\s()]{1,60}\)\s*)?(?:(?:export|local|readonly)\s+|\$(?:env:)?)?([a-z_]\w*)\s*[:?]?=\s*(.*)/i;
const QUOTED_VALUE = /^(["'])((?:(?!\1).)*)\1\s*(?:[#;].*)?$/;

const REFERENCE =
  /%~dp0|%(\w+)%|!(\w+)!|\$\{(\w+)(?::?-([^{}]*))?\}|\$\((\w+)\)|\$(?:env:)?(\w+)/gi;
const QUOTED_OR_NOT = /'[^']*'|"[^"]*"|[^'"]+/g;

/** The variables that a script sets to plain text. Nothing is ever run. */
export class Variables {
  /** Null for one whose value depends on how the script runs. */
  private readonly values = new Map<string, string | null>();
  private readonly unused = new Set<string>();

  /** Takes note of an assignment, and says whether the line was one. */
  assign(line: string): boolean {
    const assignment = line.includes('=') ? readAssignment(line) : null;
    if (!assignment) return false;
    const name = assignment.name.toLowerCase();
    const value = assignment.value === null ? null : this.substitute(assignment.value);
    const old = this.values.get(name);
    // Two values with no use between them are two branches, unless one adds to the other.
    const isBranch =
      this.unused.has(name) && old !== '' && old !== value && !value?.startsWith(`${old} `);
    const isKnown = value !== null && value.length <= MAX_VALUE_LENGTH && !isBranch;
    this.values.set(name, isKnown ? value : null);
    this.unused.add(name);
    return true;
  }

  noteCommand(line: string): void {
    for (const word of line.toLowerCase().match(/\w+/g) ?? []) this.unused.delete(word);
  }

  /** Unknown variables, and everything in single quotes, stay as written. */
  expand(line: string): string {
    if (line.length > MAX_GROWTH || !/[$%!]/.test(line)) return line;
    const expanded = line.replace(QUOTED_OR_NOT, (text) =>
      text[0] === "'" ? text : this.substitute(text),
    );
    return expanded.length - line.length > MAX_GROWTH ? line : expanded;
  }

  private substitute(text: string): string {
    return text.replace(REFERENCE, (written: string, ...groups: (string | undefined)[]) => {
      const [percent, delayed, braced, fallback, bracketed, plain] = groups;
      const name = percent ?? delayed ?? braced ?? bracketed ?? plain;
      if (name === undefined) return './';
      const value = this.values.get(name.toLowerCase());
      return value === undefined ? (fallback ?? written) : (value ?? written);
    });
  }
}

function readAssignment(line: string): { name: string; value: string | null } | null {
  if (line.length > MAX_VALUE_LENGTH) return null;
  const batch = BATCH_ASSIGNMENT.exec(line);
  if (batch) {
    const [, isComputed, quote, name, rest] = batch;
    const value = quote ? rest.slice(0, rest.lastIndexOf('"')) : rest.trim();
    return { name, value: isComputed ? null : value };
  }
  const other = ASSIGNMENT.exec(line);
  if (!other) return null;
  const [, name, rest] = other;
  return { name, value: QUOTED_VALUE.exec(rest)?.[2] ?? rest.split(/\s#|;/)[0].trim() };
}
