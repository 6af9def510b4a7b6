// About eighty full frames, on top of what the kernel holds.
const MOST_UNSENT_BYTES = 256 * 1024;
const HEARTBEATS_PER_ROUND = 30;
const AS_TEXT = { binary: false };

/** One open socket. */
export class Watcher {
  #socket;
  #hasAnswered = true;
  #heartbeatsAsked = 0;

  /** @param {{heartbeat: () => Buffer, leave: (watcher: Watcher) => void}} room */
  constructor(socket, room) {
    this.#socket = socket;
    socket.on('pong', () => (this.#hasAnswered = true));
    // Apps and browsers cannot see pings, so they test the line by sending any message.
    socket.on('message', () => this.#mayAsk() && this.send(room.heartbeat()));
    socket.on('ping', () => this.#mayAsk());
    socket.on('error', () => socket.terminate());
    socket.on('close', () => room.leave(this));
  }

  #mayAsk() {
    this.#heartbeatsAsked += 1;
    if (this.#heartbeatsAsked > HEARTBEATS_PER_ROUND) this.drop();
    return this.#heartbeatsAsked <= HEARTBEATS_PER_ROUND;
  }

  /** A reader that has fallen behind is dropped. It reconnects to a snapshot, and misses nothing. */
  send(frame) {
    if (this.#socket.bufferedAmount > MOST_UNSENT_BYTES) this.drop();
    else this.#socket.send(frame, AS_TEXT);
  }

  /** Drops a socket that has not answered since the last round. */
  ping() {
    if (!this.#hasAnswered) {
      this.drop();
      return;
    }
    this.#hasAnswered = false;
    this.#heartbeatsAsked = 0;
    this.#socket.ping();
  }

  drop() {
    this.#socket.terminate();
  }
}
