const UNAUTHORIZED_CLOSE_CODE = 4401;
const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;
/** More than two of the server's heartbeat intervals. */
const IDLE_TIMEOUT_MS = 60_000;

interface OrderSocketOptions {
  apiUrl: string;
  token: string;
  /** Called when an order has changed, and after each connection, since changes are not replayed. */
  onChange: () => void;
  onUnauthorized: () => void;
}

/** Keeps a socket open, reconnecting with backoff. Returns the function that closes it. */
export function openOrderSocket({
  apiUrl,
  token,
  onChange,
  onUnauthorized,
}: OrderSocketOptions): () => void {
  let socket: WebSocket;
  let timer: ReturnType<typeof setTimeout>;
  let retryCount = 0;

  function closeSocket(): void {
    clearTimeout(timer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  function scheduleReconnect(): void {
    closeSocket();
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** retryCount++, MAX_RETRY_DELAY_MS);
    // The jitter spreads out the reconnections that follow a server restart.
    timer = setTimeout(connectSocket, delayMs * (1 - Math.random() / 2));
  }

  function restartIdleTimer(): void {
    clearTimeout(timer);
    timer = setTimeout(scheduleReconnect, IDLE_TIMEOUT_MS);
  }

  function connectSocket(): void {
    socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/ws/orders`);
    restartIdleTimer();
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = event => {
      retryCount = 0;
      restartIdleTimer();
      if (JSON.parse(event.data).type !== 'heartbeat') {
        onChange();
      }
    };
    socket.onclose = event => {
      if (event.code === UNAUTHORIZED_CLOSE_CODE) {
        closeSocket();
        onUnauthorized();
      } else {
        scheduleReconnect();
      }
    };
  }

  connectSocket();
  return closeSocket;
}
