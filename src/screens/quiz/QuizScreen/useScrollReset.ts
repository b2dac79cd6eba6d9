import { useEffect, useRef, type RefObject } from 'react';
import type { ScrollView } from 'react-native';

/** Returns a ref whose scroll view returns to the top for each new question. */
export function useScrollReset(questionIndex: number): RefObject<ScrollView | null> {
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [questionIndex]);
  return scrollRef;
}
