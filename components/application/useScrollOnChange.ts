import { type RefObject, use, useEffect, useEffectEvent, useRef } from 'react';
import type { View } from 'react-native';

import { ScrollToFieldContext } from '@/components/ui/FieldScrollView';

/** Returns a ref whose view scrolls into sight when `contentKey` changes. */
export function useScrollOnChange(contentKey: string | undefined): RefObject<View | null> {
  const scrollToView = use(ScrollToFieldContext);
  const viewRef = useRef<View>(null);
  const shownKeyRef = useRef(contentKey);
  const scrollIntoView = useEffectEvent(() => viewRef.current && scrollToView(viewRef.current));

  useEffect(() => {
    if (shownKeyRef.current !== contentKey) scrollIntoView();
    shownKeyRef.current = contentKey;
  }, [contentKey]);

  return viewRef;
}
