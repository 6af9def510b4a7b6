import { setTimeout as sleep } from 'node:timers/promises';
import { encodeFrame, readFramesBetween, readSnapshot } from './state.js';
import { Watcher } from './watcher.js';

const SHORTEST_REST_MS = 200;
const LONGEST_REST_MS = 600;
// Sending to a crowd may take a third of the time at most. The rest is for crediting donations.
const REST_PER_SEND = 2;
const RETRY_AFTER_MS = 500;
const JOINERS_PER_TURN = 200;

/**
 * Everyone who watches one campaign. Whatever happens to it, the room reads it again and sends what
 * changed: at once when it has been quiet, and otherwise after a rest, which merges a rush.
 *
 * @typedef {{accept: (onOpen: Function) => void, refuse: (status: number) => void}} Joiner
 */
export class Room {
  watchers = new Set();
  #joiners = [];
  #campaign = null;
  #isStale = false;
  #isRunning = false;
  #id;
  #hub;

  constructor(id, hub) {
    this.#id = id;
    this.#hub = hub;
  }

  /** @param {Joiner} joiner */
  join(joiner) {
    this.#joiners.push(joiner);
    this.refresh();
  }

  leave(watcher) {
    this.watchers.delete(watcher);
    this.#closeIfEmpty();
  }

  heartbeat() {
    return encodeFrame(this.#campaign, 'heartbeat');
  }

  refresh() {
    this.#isStale = true;
    if (!this.#isRunning) this.#run();
  }

  /** Turns everyone away: joiners with an HTTP status, and watchers by dropping them. */
  clear(status) {
    this.#joiners.splice(0).forEach(joiner => joiner.refuse(status));
    this.watchers.forEach(watcher => watcher.drop());
    this.watchers.clear();
  }

  get #isEmpty() {
    return this.watchers.size + this.#joiners.length === 0;
  }

  #closeIfEmpty() {
    if (this.#isEmpty && !this.#isRunning) this.#hub.close(this.#id, this);
  }

  async #run() {
    this.#isRunning = true;
    while ((this.#isStale || this.#joiners.length > 0) && !this.#isEmpty) {
      this.#isStale = false;
      // Taken before the read, so that each sees every write acknowledged before it connected.
      const joiners = this.#joiners.splice(0, JOINERS_PER_TURN);
      try {
        await this.#catchUp(joiners);
      } catch (err) {
        this.#hub.log.warn({ err }, 'could not read a watched campaign');
        joiners.forEach(joiner => joiner.refuse(503));
        this.#isStale = true;
        await sleep(RETRY_AFTER_MS);
      }
    }
    this.#isRunning = false;
    this.#closeIfEmpty();
  }

  async #catchUp(joiners) {
    const { db, readCampaign } = this.#hub;
    const campaign = await readCampaign(this.#id);
    if (!campaign) {
      joiners.forEach(joiner => joiner.refuse(404));
      this.watchers.forEach(watcher => watcher.drop());
      return;
    }
    const frames =
      this.watchers.size > 0
        ? await readFramesBetween(db, this.#campaign, campaign)
        : [];
    const snapshot = joiners.length > 0 && (await readSnapshot(db, campaign));
    this.#campaign = campaign;

    const startedAt = performance.now();
    for (const frame of frames)
      this.watchers.forEach(watcher => watcher.send(frame));
    const sendMs = performance.now() - startedAt;

    for (const joiner of joiners) {
      joiner.accept(socket => {
        const watcher = new Watcher(socket, this);
        this.watchers.add(watcher);
        watcher.send(snapshot);
      });
    }
    if (frames.length > 0)
      await sleep(
        Math.min(
          LONGEST_REST_MS,
          Math.max(SHORTEST_REST_MS, sendMs * REST_PER_SEND),
        ),
      );
  }
}
