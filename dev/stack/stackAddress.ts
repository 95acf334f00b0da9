import { LOOPBACK_HOST, type StackAddress } from "../network";

const DEFAULT_PORT_BASE = 9400;
const BENCHMARK_PORT_OFFSET = 25;
const TEST_PORT_OFFSET = 50;

const portBase = Number(process.env.RINGNOTE_PORT_BASE ?? DEFAULT_PORT_BASE);

/** `RINGNOTE_HOST` is the computer's LAN address when a phone on the same network connects. */
export const DEV_ADDRESS: StackAddress = {
  host: process.env.RINGNOTE_HOST ?? LOOPBACK_HOST,
  portBase,
};

/** Tests have their own ports, so they run beside `npm run dev`. */
export const TEST_ADDRESS: StackAddress = {
  host: LOOPBACK_HOST,
  portBase: portBase + TEST_PORT_OFFSET,
};

export const BENCHMARK_ADDRESS: StackAddress = {
  host: LOOPBACK_HOST,
  portBase: portBase + BENCHMARK_PORT_OFFSET,
};
