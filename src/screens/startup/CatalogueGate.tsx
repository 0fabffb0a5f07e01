import { useCallback, useEffect, useState, type PropsWithChildren } from 'react';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { refreshCatalogue } from '../../store/catalogueThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { LaunchScreen } from './LaunchScreen';

/** Mounts `children` once the phone has a catalogue, and keeps that catalogue current. */
export function CatalogueGate({ children }: PropsWithChildren) {
  const dispatch = useAppDispatch();
  const hasCatalogue = useAppSelector(state => state.catalogue.content !== undefined);
  const [error, setError] = useState<unknown>(null);
  const loadCatalogue = useCallback(
    () => void dispatch(refreshCatalogue()).catch(setError),
    [dispatch],
  );
  useEffect(loadCatalogue, [loadCatalogue]);

  if (hasCatalogue) {
    return children;
  }
  return error ? (
    <Screen>
      <ErrorState error={error} onRetry={loadCatalogue} />
    </Screen>
  ) : (
    <LaunchScreen />
  );
}
