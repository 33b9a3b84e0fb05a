import { createContext, useEffect, useRef, useState } from 'react';
import type { ScrollView, View } from 'react-native';
import { spacing } from '../theme';

/** The views of the fields that show an error. Each `Field` adds and removes its own. */
export const InvalidFieldsContext = createContext<Set<View> | null>(null);

function measureTop(view: View, ancestor: View): Promise<number> {
  return new Promise((resolve) => view.measureLayout(ancestor, (_left, top) => resolve(top)));
}

/** Scrolls the topmost invalid field into view each time `submitCount` changes. */
export function useScrollToFirstError(submitCount: number) {
  const [invalidFields] = useState(() => new Set<View>());
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const content = contentRef.current;
    if (!content || invalidFields.size === 0) return;
    void Promise.all([...invalidFields].map((field) => measureTop(field, content))).then((tops) => {
      scrollViewRef.current?.scrollTo({ y: Math.max(0, Math.min(...tops) - spacing.lg) });
    });
  }, [submitCount, invalidFields]);

  return { invalidFields, scrollViewRef, contentRef };
}
