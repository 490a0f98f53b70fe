import { router } from 'expo-router';
import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { useLinkParam } from '@/core/navigation/use-link-param';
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

  const [isIndexed, setIsIndexed] = useState(false);
  useEffect(() => {
    void findLocalities.prepare().then(() => setIsIndexed(true));
  }, []);

  // The result trails the box, so that no keystroke waits for it.
  const searched = useDeferredValue(isIndexed ? box.text : linked);
  const isFinished = searched === linked;
  const result = useMemo(
    () => lookUp(searched, { isFinished }),
    [searched, isFinished],
  );

  return {
    text: box.text,
    result,
    isWaiting: !isIndexed && box.text !== linked,
    type: (text) => setBox({ linked, text }),
    finish(text) {
      Keyboard.dismiss();
      setBox({ linked, text });
      router.setParams({ q: text });
    },
  };
}
