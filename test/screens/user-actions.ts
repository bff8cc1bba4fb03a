import { fireEvent, screen, waitFor } from '@testing-library/react-native';

const POLLING = { interval: 15 };

/** Waits until the control is on screen and enabled, then presses it. */
export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name, disabled: false }, POLLING);
  fireEvent.press(control);
}

export function pressButton(name) {
  return pressControl('button', name);
}

/** Presses the header's back button, whose label on iOS names the previous screen. */
export function pressBack() {
  return pressButton(/^Back( to |$)/);
}

/** Replaces the text of the field that has `label`. */
export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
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
