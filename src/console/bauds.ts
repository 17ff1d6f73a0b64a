/** Likeliest first. 1200 is left out: it sends a board with TinyUSB into its ROM loader. */
const BY_LIKELIHOOD = [
  115_200, 74_880, 9600, 57_600, 921_600, 460_800, 230_400, 38_400, 19_200, 250_000, 500_000,
  1_000_000, 2_000_000, 1_500_000, 4800, 2400,
];

/** The three most used, then the rest in order. */
export const CONSOLE_BAUDS: readonly number[] = [
  ...BY_LIKELIHOOD.slice(0, 3),
  ...BY_LIKELIHOOD.slice(3).sort((a, b) => a - b),
];

/** The likeliest rate that has not given garbage yet. */
export function nextBaudToTry(failed: ReadonlySet<number>): number | undefined {
  return BY_LIKELIHOOD.find((baud) => !failed.has(baud));
}
