import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { selectPersistentDrafts, type PersistentDraft } from '../../store/draftsSlice';
import { useAppStore } from '../../store/hooks';

const CLOCK_INTERVAL_MS = 60_000;

/** Follows the drafts only while the screen is focused, so that an edit redraws no hidden card. */
export function useFocusedDrafts(): { drafts: PersistentDraft[]; currentTime: number } {
  const store = useAppStore();
  const [drafts, setDrafts] = useState(() => selectPersistentDrafts(store.getState()));
  const [currentTime, setCurrentTime] = useState(Date.now);

  useFocusEffect(
    useCallback(() => {
      const readDrafts = () => setDrafts(selectPersistentDrafts(store.getState()));
      const readClock = () => setCurrentTime(Date.now());
      readDrafts();
      readClock();
      const unsubscribe = store.subscribe(readDrafts);
      const timer = setInterval(readClock, CLOCK_INTERVAL_MS);
      return () => {
        unsubscribe();
        clearInterval(timer);
      };
    }, [store]),
  );

  return { drafts, currentTime };
}
