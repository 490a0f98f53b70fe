import { router } from 'expo-router';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useLinkParam } from '@/core/navigation/use-link-param';
import { usePreparedMatcher } from '@/core/use-prepared-matcher';
import { findLocalities, lookUp, type LookUp } from '../domain/look-up';

interface LocalitySearch {
  text: string;
  result: LookUp;
  /** The rider has typed before the places were indexed. */
  isWaiting: boolean;
  type: (text: string) => void;
  finish: (text: string) => void;
}

/** The box and its result. A finished search lives in the screen's link. */
export function useLocalitySearch(): LocalitySearch {
  const linked = useLinkParam('q') ?? '';
  const [box, setBox] = useState({ linked, text: linked });
  if (box.linked !== linked) setBox({ linked, text: linked });

  const isIndexed = usePreparedMatcher(findLocalities) !== undefined;
  const searched = isIndexed ? box.text : linked;

  return {
    text: box.text,
    result: lookUp(searched, { isFinished: searched === linked }),
    isWaiting: searched !== box.text,
    type: (text) => setBox({ linked, text }),
    finish(text) {
      Keyboard.dismiss();
      setBox({ linked, text });
      router.setParams({ q: text });
    },
  };
}
