// On Android, the queue goes on out of sight for as long as a foreground service runs.
import pLimit from 'p-limit';
import { HOUR, MINUTE, SECOND, type Clock } from '../../clock';
import type { UploadQueue } from './queue';
import { allUploads, tallyOf, type Hold, type QueueSnapshot, type Tally } from './snapshot';
import { awaitsPlacing, canFinishUnaided } from './upload';

const SHOW_EVERY_MS = 2 * SECOND;
const POSTPONE_EVERY_MS = 30 * SECOND;
/** Nothing tells the app that its service has ended. It is just frozen, or killed. */
const FROZEN_AFTER_MS = 2 * MINUTE;
/** Android ends a data-sync service six hours after its app was last in sight. */
const LONGEST_OUT_OF_SIGHT_MS = 6 * HOUR - 5 * MINUTE;
/** The service keeps the processor awake, which a night's wait for Wi-Fi is not worth. */
const LONGEST_STANDSTILL_MS = 30 * MINUTE;

export interface ServiceProgress {
  tally: Tally;
  hold: Hold | null;
}

export interface ForegroundService {
  /** Rejects if the system refuses. */
  start(progress: ServiceProgress): Promise<void>;
  show(progress: ServiceProgress): Promise<void>;
  stop(): Promise<void>;
  /** Has the system say that the upload is paused, after a delay. Each call replaces the last. */
  sayPausedIn(delayMs: number | null): Promise<void>;
}

function hasWork(snapshot: QueueSnapshot): boolean {
  const mayGoOn = [null, 'offline', 'wifi', 'system'].includes(snapshot.hold);
  return mayGoOn && allUploads(snapshot).some((one) => canFinishUnaided(one) || awaitsPlacing(one));
}

function progressOf({ batches, hold }: QueueSnapshot): ServiceProgress {
  const going = batches.filter(({ tally }) => tally.unfinished > 0);
  const uploads = (going.length > 0 ? going : batches).flatMap((batch) => batch.uploads);
  return { tally: tallyOf(uploads), hold };
}

/** Runs the service while the queue has work, and pauses the queue when it is out of sight without. */
export class ForegroundRun {
  readonly #queue: UploadQueue;
  readonly #service: ForegroundService;
  readonly #clock: Clock;
  /** Android crashes an app that stops a service which has yet to start. */
  readonly #inTurn = pLimit(1);
  readonly #unsubscribe: () => void;
  #state: 'off' | 'running' | 'refused' = 'off';
  #isInSight: boolean;
  #isClosed = false;
  #stopTimer?: () => void;
  #at = { beat: 0, postponed: 0, inSight: 0, moved: 0 };
  #sentBytes = 0;

  constructor(queue: UploadQueue, service: ForegroundService, clock: Clock, isInSight: boolean) {
    this.#queue = queue;
    this.#service = service;
    this.#clock = clock;
    this.#isInSight = isInSight;
    this.#unsubscribe = queue.subscribe(this.#follow);
    this.#follow();
  }

  setInSight(isInSight: boolean): void {
    if (isInSight && !this.#isInSight && this.#state === 'refused') this.#state = 'off';
    this.#isInSight = isInSight;
    this.#follow();
  }

  /** As when the app is swiped away, which ends the queue and would leave the service running. */
  close(): void {
    const isCutShort = this.#state === 'running' && !this.#isInSight;
    this.#isClosed = true;
    this.#unsubscribe();
    void this.#inTurn(() => this.#stop(isCutShort ? 'refused' : 'off'));
  }

  readonly #follow = (): void => {
    if (this.#inTurn.pendingCount === 0) void this.#inTurn(() => this.#step());
  };

  async #step(): Promise<void> {
    if (this.#isClosed) return;
    const snapshot = this.#queue.snapshot();
    if (!hasWork(snapshot)) await this.#stop('off');
    else if (this.#state === 'off') await this.#start({ ...progressOf(snapshot), hold: null });
    else if (this.#state === 'running') await this.#beat(progressOf(snapshot));

    const mustStayOpen = this.#state === 'refused';
    const pausedBySystem = mustStayOpen && !this.#isInSight;
    const before = this.#queue.conditions;
    if (mustStayOpen === before.mustStayOpen && pausedBySystem === before.pausedBySystem) return;
    this.#queue.setConditions({ mustStayOpen, pausedBySystem });
    if (pausedBySystem) await Promise.allSettled([this.#service.sayPausedIn(0)]);
  }

  async #start(progress: ServiceProgress): Promise<void> {
    const [{ status }] = await Promise.allSettled([this.#service.start(progress)]);
    const now = this.#clock.now();
    this.#state = status === 'fulfilled' ? 'running' : 'refused';
    this.#at = { beat: now - SHOW_EVERY_MS, postponed: -Infinity, inSight: now, moved: now };
    if (this.#state === 'running') await this.#beat(progress);
  }

  async #beat(progress: ServiceProgress): Promise<void> {
    const [now, at] = [this.#clock.now(), this.#at];
    if (this.#isInSight) at.inSight = now;
    if (this.#isInSight || progress.tally.sentBytes !== this.#sentBytes) at.moved = now;
    this.#sentBytes = progress.tally.sentBytes;
    const hasEnded =
      now - at.beat > FROZEN_AFTER_MS - POSTPONE_EVERY_MS ||
      now - at.inSight > LONGEST_OUT_OF_SIGHT_MS ||
      now - at.moved > LONGEST_STANDSTILL_MS;
    if (hasEnded) return this.#stop(this.#isInSight ? 'off' : 'refused').then(this.#follow);

    this.#stopTimer?.();
    this.#stopTimer = this.#clock.after(SHOW_EVERY_MS, this.#follow);
    if (now - at.beat < SHOW_EVERY_MS) return;
    const postpones = now - at.postponed >= POSTPONE_EVERY_MS;
    at.beat = now;
    if (postpones) at.postponed = now;
    await Promise.allSettled([
      this.#service.show(progress),
      postpones && this.#service.sayPausedIn(FROZEN_AFTER_MS),
    ]);
  }

  async #stop(state: 'off' | 'refused'): Promise<void> {
    const wasRunning = this.#state === 'running';
    const saysSo = this.#isClosed && state === 'refused';
    this.#state = state;
    this.#stopTimer?.();
    if (wasRunning)
      await Promise.allSettled([
        this.#service.sayPausedIn(saysSo ? 0 : null),
        this.#service.stop(),
      ]);
  }
}
