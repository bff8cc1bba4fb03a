import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

const POLLING = { interval: 15 };

/**
 * Fires an event on the element that `findElement` resolves to. A `findBy*` query yields before it
 * resolves, so the element may have remounted since, and `fireEvent` ignores an unmounted element.
 */
export async function fireWhenFound(findElement, eventName, ...eventArguments) {
  let element = await findElement();
  while (!isMounted(element)) {
    element = await findElement();
  }
  fireEvent(element, eventName, ...eventArguments);
}

function isMounted(element) {
  return element.parent ? isMounted(element.parent) : element === screen.UNSAFE_root;
}

/** Waits until the control is on screen and enabled, then presses it. */
export function pressControl(role, name) {
  return fireWhenFound(() => screen.findByRole(role, { name, disabled: false }, POLLING), 'press');
}

export function pressButton(name) {
  return pressControl('button', name);
}

/** Presses the header's back button, whose label on iOS names the previous screen. */
export function pressBack() {
  return pressButton(/^Back( to |$)/);
}

/** Replaces the text of the field that has `label`. */
export function typeText(label, text) {
  return fireWhenFound(() => screen.findByLabelText(label, {}, POLLING), 'changeText', text);
}

/** Picks `day`, as YYYY-MM-DD, in the field of a DateRangeFields that has `label`. */
export async function pickDay(label, day) {
  await pressButton(new RegExp(`^${label}, `));
  fireEvent(screen.getByTestId('date-picker'), 'select', day);
}

/** Polling `expect(element).toBeNull()` instead would print the whole tree on every attempt. */
export function waitUntilTextIsGone(text) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0), POLLING);
}

/** For a sheet's button that has the same name as one on the screen below it. */
export function pressSheetButton(title, name) {
  return fireWhenFound(async () => {
    const sheet = await screen.findByLabelText(title, {}, POLLING);
    return within(sheet).findByRole('button', { name, disabled: false }, POLLING);
  }, 'press');
}

/** Answers the next file picker with `files`, and opens it with the button `buttonName`. */
export async function pickFiles({ device }, files, buttonName = 'Choose files') {
  device.filePicker.pickFiles.mockResolvedValueOnce(files);
  await pressButton(buttonName);
}
