import type { StartListening } from './store';

export function addCatalogueListeners(_startListening: StartListening): void {}
