export { SimBoard } from './board';
export type { BoardOptions } from './boardOptions';
export type { BoardMode } from './chip/machine';
export { SIM_FAMILIES, UNKNOWN_FAMILY } from './chip/models';
export { OP, opcodeName } from './loaders/protocol';
export { realClock, VirtualClock } from './time/clocks';
export { INSTANT_TIMING } from './time/timing';
export { type SimBridge, SimGadget } from './usb/descriptors';
export { SimUsbHost } from './usb/host';
