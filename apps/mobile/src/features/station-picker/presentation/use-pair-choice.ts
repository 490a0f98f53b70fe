import type { StationPair } from '@jodi/railway/network';
import { router } from 'expo-router';
import { useEffect, useMemo } from 'react';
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
  const linked = { fromId: useLinkCode('from'), toId: useLinkCode('to') };
  const { fromId, toId } = draftFrom(linked, useStore(store) ?? {});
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
