import type { Span } from './mapScale';

const MAX_ROWS = 6;

/** A label that hangs from the bar on a pole at `pole`. */
export interface FlagRequest {
  text: string;
  pole: number;
  width: number;
}

export interface Flag extends FlagRequest, Span {
  row: number;
}

/**
 * Gives each label the highest row where it touches no other label or pole. Working outwards from
 * the middle turns a crowd at either end into a staircase. One that fits nowhere is left out.
 */
export function placeFlags(requests: readonly FlagRequest[], mapWidth: number): Flag[] {
  const middle = mapWidth / 2;
  const rows = Array.from({ length: MAX_ROWS }, (_, row) => row);
  const outwards = [...requests].sort(
    (a, b) => Math.abs(a.pole - middle) - Math.abs(b.pole - middle),
  );
  const flags: Flag[] = [];
  outwards.forEach((request, index) => {
    const { pole, width } = request;
    const sides = [pole, pole - width].filter((x) => x >= 0 && x + width <= mapWidth);
    const polesBlocked = (flag: Flag): number =>
      outwards.slice(index + 1).filter((later) => crosses(later.pole, flag)).length;
    const [best] = rows
      .flatMap((row) => sides.map((x) => ({ ...request, x, row })))
      .filter((candidate) => flags.every((other) => !touches(candidate, other)))
      .sort((a, b) => polesBlocked(a) - polesBlocked(b));
    if (best) flags.push(best);
  });
  return flags;
}

function crosses(pole: number, label: Span): boolean {
  return pole >= label.x && pole <= label.x + label.width;
}

function touches(a: Flag, b: Flag): boolean {
  if (a.row === b.row) return a.x < b.x + b.width && b.x < a.x + a.width;
  return a.row > b.row ? crosses(a.pole, b) : crosses(b.pole, a);
}
