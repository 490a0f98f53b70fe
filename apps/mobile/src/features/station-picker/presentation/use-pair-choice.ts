import type { StationPair } from '@jodi/railway/network';
import { router } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { ignoreFailure } from '@/core/failure';
import { useLinkCode } from '@/core/navigation/use-link-param';
import { useServices } from '@/core/services';
import { pairParams } from '@/features/stations';
import { lastPair } from '../data/last-pair';
import { draftFrom, pairIn, type Draft } from '../domain/draft';

export interface PairChoice {
  draft: Draft;
  pair: StationPair | undefined;
  change: (draft: Draft) => void;
}

/** A screen's From and To. They live in its link, and are remembered. */
export function usePairChoice(): PairChoice {
  const { store, update } = lastPair(useServices());
  const storedPair = useStore(store);
  // Read once, so that a pair chosen on another screen does not change this one.
  const [initialPair, setInitialPair] = useState(storedPair);
  if (!initialPair && storedPair) setInitialPair(storedPair);

  const linked = { fromId: useLinkCode('from'), toId: useLinkCode('to') };
  const { fromId, toId } = draftFrom(linked, initialPair ?? {});
  const pair = useMemo(() => pairIn({ fromId, toId }), [fromId, toId]);

  useEffect(() => {
    if (pair) update(() => pair).catch(ignoreFailure);
  }, [pair, update]);

  return {
    draft: { fromId, toId },
    pair,
    change: (draft) => router.setParams(pairParams(draft)),
  };
}
