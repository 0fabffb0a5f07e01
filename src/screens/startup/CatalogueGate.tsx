import { useEffect, type PropsWithChildren } from 'react';
import { refreshCatalogue } from '../../store/catalogueThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { FirstLaunchScreen } from './FirstLaunchScreen';

/** Requests the catalogue at launch, and mounts `children` once the phone has a copy. */
export function CatalogueGate({ children }: PropsWithChildren) {
  const dispatch = useAppDispatch();
  const hasCatalogue = useAppSelector(state => state.catalogue.content !== undefined);
  useEffect(() => void dispatch(refreshCatalogue()), [dispatch]);
  return hasCatalogue ? children : <FirstLaunchScreen />;
}
