import type { StartListening } from './store';

export function addOrderListeners(_startListening: StartListening): void {}
