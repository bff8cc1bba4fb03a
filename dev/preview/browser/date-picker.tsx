import { useState } from 'react';
import { createPortal } from 'react-dom';

import type { DatePickerProps } from '../../../src/services/device';

function showDialog(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

export function DatePicker({ label, day, onSelect, onDismiss }: DatePickerProps) {
  const [selectedDay, setSelectedDay] = useState(day ?? '');

  return createPortal(
    <dialog ref={showDialog} className="date-picker" aria-label={label} onCancel={onDismiss}>
      <form action={() => onSelect(selectedDay)}>
        <label>
          {label}
          <input
            type="date"
            required
            max="9999-12-31"
            value={selectedDay}
            onChange={(event) => setSelectedDay(event.target.value)}
          />
        </label>
        <button type="button" onClick={onDismiss}>
          Cancel
        </button>
        <button type="submit">Done</button>
      </form>
    </dialog>,
    document.body,
  );
}
