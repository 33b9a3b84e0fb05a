import { createContext, useEffect, useMemo, useRef } from 'react';
import type { ScrollView, View } from 'react-native';
import { spacing } from '../theme';

interface FieldScroller {
  /** The views of the fields that show an error. Each `Field` adds and removes its own. */
  invalidFields: Set<View>;
  /** Scrolls the topmost of `views` to the top of the scroll area. */
  scrollToFirst: (views: View[]) => Promise<void>;
}

export const FieldScrollerContext = createContext<FieldScroller | null>(null);

function measureTop(view: View, ancestor: View): Promise<number> {
  return new Promise((resolve) => view.measureLayout(ancestor, (_left, top) => resolve(top)));
}

/** Also scrolls to the first invalid field each time `submitCount` changes. */
export function useFieldScroller(submitCount: number) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scroller = useMemo<FieldScroller>(
    () => ({
      invalidFields: new Set(),
      async scrollToFirst(views) {
        const content = contentRef.current;
        if (!content || views.length === 0) return;
        const tops = await Promise.all(views.map((view) => measureTop(view, content)));
        scrollViewRef.current?.scrollTo({ y: Math.max(0, Math.min(...tops) - spacing.lg) });
      },
    }),
    [],
  );

  useEffect(
    () => void scroller.scrollToFirst([...scroller.invalidFields]),
    [submitCount, scroller],
  );

  return { scroller, scrollViewRef, contentRef };
}
