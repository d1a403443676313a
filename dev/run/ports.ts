import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import type { ChildProcess } from 'node:child_process';

/** Below those that systems hand out by themselves, so that none is taken before its server starts. */
const anyPort = (): number => randomInt(12_000, 32_000);

/** The preferred port if it is free, and otherwise any. */
export async function freePort(preferred = anyPort()): Promise<number> {
  const probe = createServer().listen(preferred);
  try {
    await once(probe, 'listening');
  } catch {
    return freePort();
  }
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** Waits until a process that we started answers at `url`. */
export async function untilServing(child: ChildProcess, url: string): Promise<void> {
  while (!(await fetch(url).catch(() => null))?.ok) {
    if (child.exitCode !== null || child.signalCode) throw new Error(`Nothing started at ${url}`);
    await sleep(100);
  }
}
