import { useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { useIsOnline } from '@/core/http/use-is-online';
import { streetMapProvider } from '../street-map/provider';

export interface ViewChoice {
  view: 'streets' | 'vector' | 'list';
  /** Why the list is showing, when the rider did not ask for it. */
  excuse: 'offline' | 'noTiles' | undefined;
  toggleList: () => void;
  onTilesFail: () => void;
}

/** The list stands in for a map in trouble, until the rider says otherwise. */
export function useViewChoice(): ViewChoice {
  const isOnline = useIsOnline();
  const [haveTilesFailed, setHaveTilesFailed] = useState(false);
  const [wantsList, setWantsList] = useState<boolean>();

  useEffect(() => {
    // A browser cannot tell, and always says yes.
    if (Platform.OS === 'web') return;
    void AccessibilityInfo.isScreenReaderEnabled().then((isOn) => {
      if (isOn) setWantsList(true);
    });
  }, []);

  const tileTrouble = haveTilesFailed ? 'noTiles' : undefined;
  const trouble = isOnline ? tileTrouble : 'offline';
  const isList = wantsList ?? trouble !== undefined;
  const map = streetMapProvider() && !trouble ? 'streets' : 'vector';
  return {
    view: isList ? 'list' : map,
    excuse: wantsList ? undefined : trouble,
    toggleList: () => setWantsList(!isList),
    onTilesFail: useCallback(() => setHaveTilesFailed(true), []),
  };
}
