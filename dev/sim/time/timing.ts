/** The timing model: typical datasheet figures, not measurements of a board. */
export const BOARD_TIMING = {
  bitsPerByte: 10,
  /** Each way. */
  usbLatencyMs: 1,
  /** Full-speed USB, which ignores the baud. */
  nativeUsbMsPerKiB: 1,
  sectorEraseMs: 45,
  blockEraseMs: 150,
  pageProgramMs: 0.55,
  md5MsPerKiB: 0.75,
  readMsPerKiB: 0.4,
};

export type Timing = typeof BOARD_TIMING;

/** For tests on the real clock that do not watch progress. */
export const INSTANT_TIMING: Timing = {
  bitsPerByte: 0,
  usbLatencyMs: 0,
  nativeUsbMsPerKiB: 0,
  sectorEraseMs: 0,
  blockEraseMs: 0,
  pageProgramMs: 0,
  md5MsPerKiB: 0,
  readMsPerKiB: 0,
};
