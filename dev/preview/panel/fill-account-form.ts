import type { SampleAccount } from '../protocol';

/** Matches the accessibility label of each field in the app's account form. */
const FIELD_LABELS: [keyof SampleAccount, RegExp][] = [
  ['username', /^(username|email)/i],
  ['password', /password$/i],
  // The form derives the host from the username, so the host is filled in after it.
  ['host', /host|server/i],
  ['port', /^port/i],
];

function findField(page: Document, labelPattern: RegExp): HTMLInputElement | undefined {
  return Array.from(page.querySelectorAll('input')).find(
    (input) =>
      labelPattern.test(input.ariaLabel ?? '') &&
      input.checkVisibility({ visibilityProperty: true }),
  );
}

function typeText(input: HTMLInputElement, text: string): void {
  // React intercepts `value` on the element, and would take a plain assignment for its own.
  Reflect.set(Object.getPrototypeOf(input) as object, 'value', text, input);
  input.dispatchEvent(new Event('input', { bubbles: true }));
}

export function fillAccountForm(page: Document, account: SampleAccount): void {
  const fields = FIELD_LABELS.map(([name, labelPattern]) => {
    const input = findField(page, labelPattern);
    if (!input) throw new Error('Open the account form first: Add account, then Other.');
    return { input, text: String(account[name]) };
  });
  for (const { input, text } of fields) typeText(input, text);
}
