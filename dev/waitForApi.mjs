// Exits once the API listens. Processes that need a migrated database start after it.
import { connect } from 'node:net';

const POLL_INTERVAL_MS = 100;
const { DEV_HOST = '127.0.0.1', API_PORT = '8000' } = process.env;

function connectToApi() {
  const socket = connect(Number(API_PORT), DEV_HOST, () => socket.destroy());
  socket.on('error', () => setTimeout(connectToApi, POLL_INTERVAL_MS));
}

connectToApi();
