import { useEffect, useState } from 'react';
import { runAfterPaint } from '@/services/afterPaint';

/**
 * Follows `value` one frame late. Unlike `useDeferredValue`, it causes no render that React may discard: FlashList
 * changes its state while it renders, and would then draw rows that its data does not have.
 */
export function useValueAfterPaint<Value>(value: Value): Value {
  const [delayedValue, setDelayedValue] = useState(value);
  useEffect(() => runAfterPaint(() => setDelayedValue(value)), [value]);
  return delayedValue;
}
