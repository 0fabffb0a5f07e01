import { selectCatalogueIndex, type CatalogueIndex } from '../store/catalogueIndex';
import { useAppSelector } from '../store/hooks';

/** The catalogue is always present: `CatalogueGate` mounts no screen without it. */
export function useCatalogue(): CatalogueIndex {
  return useAppSelector(selectCatalogueIndex);
}
