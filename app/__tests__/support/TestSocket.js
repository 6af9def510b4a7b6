/** Stands in for the phone's WebSocket, and lets a test play the server. */
export default class TestSocket {
  static opened = [];

  static install() {
    TestSocket.opened = [];
    global.WebSocket = TestSocket;
  }

  static get latest() {
    return TestSocket.opened.at(-1);
  }

  send = jest.fn();
  close = jest.fn();

  constructor(url) {
    this.url = url;
    this.openedAt = Date.now();
    TestSocket.opened.push(this);
  }

  deliver(frame) {
    this.onmessage({ data: JSON.stringify(frame) });
  }

  drop() {
    this.onclose();
  }
}
