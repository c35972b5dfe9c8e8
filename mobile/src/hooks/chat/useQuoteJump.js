import { useCallback, useEffect, useState } from 'react';

const HIGHLIGHT_DURATION_MS = 2000;

/** Scrolls to a quoted message and highlights it, after loading the earlier pages that it needs. */
export function useQuoteJump({ listRef, rows, loadOlder }) {
  // An object, so that a second jump to the same message is a state change.
  const [target, setTarget] = useState(null);
  const targetIndex = target ? rows.findIndex(row => row.id === target.messageId) : -1;
  const isTargetLoaded = targetIndex !== -1;

  useEffect(() => {
    if (target && !isTargetLoaded) loadOlder();
  }, [target, isTargetLoaded, rows, loadOlder]);

  // Until the target has loaded, the list waits at its oldest row: at the newest, it would follow
  // each page that arrives back to the bottom. The scroll repeats when a page shifts the target,
  // because FlashList does not keep its position just after a scroll.
  useEffect(() => {
    if (!target) return;
    listRef.current.scrollToIndex({
      index: Math.max(targetIndex, 0),
      viewPosition: 0.4,
      // FlashList corrects the offset as it measures rows, which would cut an animation short.
      animated: false,
    });
  }, [listRef, target, targetIndex]);

  useEffect(() => {
    if (!isTargetLoaded) return undefined;
    const timer = setTimeout(() => setTarget(null), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [target, isTargetLoaded]);

  return {
    targetId: target?.messageId,
    jumpToMessage: useCallback(messageId => setTarget({ messageId }), []),
    cancelJump: useCallback(() => setTarget(null), []),
  };
}
