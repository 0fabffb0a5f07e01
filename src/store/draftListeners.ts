import type { StartListening } from './store';

export function addDraftListeners(_startListening: StartListening): void {}
