import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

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

/** For a sheet's button that has the same name as one on the screen below it. */
export async function pressSheetButton(title, name) {
  const sheet = await screen.findByLabelText(title, {}, POLLING);
  fireEvent.press(await within(sheet).findByRole('button', { name, disabled: false }, POLLING));
}
