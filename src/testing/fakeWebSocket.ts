/** Replaces the global `WebSocket` and returns the list of the sockets that are then opened. */
export function installFakeWebSocket() {
  const sockets = [];
  globalThis.WebSocket = class {
    send = jest.fn();
    close = jest.fn();

    constructor(url) {
      this.url = url;
      sockets.push(this);
    }

    receiveMessage(message) {
      this.onmessage({ data: JSON.stringify(message) });
    }
  };
  return sockets;
}
