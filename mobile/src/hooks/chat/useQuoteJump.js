import { useCallback, useEffect, useEffectEvent, useState } from 'react';

const HIGHLIGHT_DURATION_MS = 2000;

/** Scrolls to a quoted message and highlights it, after loading the earlier pages that it needs. */
export function useQuoteJump({ listRef, rows, loadOlder }) {
  // An object, so that a second jump to the same message is a state change.
  const [target, setTarget] = useState(null);
  const targetIndex = target ? rows.findIndex(row => row.id === target.messageId) : -1;
  const isTargetLoaded = targetIndex !== -1;

  // FlashList corrects the offset as it measures rows, which would cut an animated scroll short.
  const scrollToTarget = useEffectEvent(() =>
    listRef.current.scrollToIndex({ index: targetIndex, viewPosition: 0.4, animated: false })
  );

  useEffect(() => {
    if (target && !isTargetLoaded) loadOlder();
  }, [target, isTargetLoaded, rows, loadOlder]);

  useEffect(() => {
    if (!isTargetLoaded) return undefined;
    scrollToTarget();
    const timer = setTimeout(() => setTarget(null), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [target, isTargetLoaded]);

  return {
    targetId: target?.messageId,
    jumpToMessage: useCallback(messageId => setTarget({ messageId }), []),
  };
}
