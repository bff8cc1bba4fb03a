import { useRef } from 'react';

/**
 * Closes a sheet on `selectValue`, and calls `onSelect` once it has left the screen, because iOS
 * presents one modal at a time. Pass `onClosed` to the sheet.
 */
export function useDeferredSelection<Value>(onClose: () => void, onSelect: (value: Value) => void) {
  const pendingValue = useRef<Value | null>(null);

  function selectValue(value: Value): void {
    pendingValue.current = value;
    onClose();
  }

  function onClosed(): void {
    if (pendingValue.current !== null) onSelect(pendingValue.current);
    pendingValue.current = null;
  }

  return { selectValue, onClosed };
}
