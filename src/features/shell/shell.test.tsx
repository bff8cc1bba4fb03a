import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { buildMessage } from '../../../test/build-message';
import { pressAndroidBack } from '../../../test/screens/fake-system';
import { renderApp } from '../../../test/screens/render-app';
import {
  pressBack,
  pressButton,
  pressControl,
  typeText,
  waitUntilTextIsGone,
} from '../../../test/screens/user-actions';
import { addMessages, createTestPorts } from '../../../test/test-archive';
import { ActionBar } from '../../ui/action-bar';
import { Button } from '../../ui/button';
import { CANCEL_ACTION, StackScreen } from '../../ui/screen/screen';
import { BottomSheet } from '../../ui/sheet/bottom-sheet';
import { ConfirmationSheet } from '../../ui/sheet/confirmation-sheet';
import { DiscardSheet } from '../../ui/sheet/discard-sheet';
import { Text } from '../../ui/text';

function renderScreen(Screen, { directory = '.', ...options } = {}) {
  return renderApp({
    url: '/test',
    extraRoutes: { [`${directory}/test.tsx`]: Screen },
    ...options,
  });
}

describe('navigation', () => {
  it('opens a tab from the tab bar', async () => {
    const app = await renderApp();

    await pressControl('tab', 'Accounts');

    expect(await screen.findByRole('tab', { name: 'Accounts', selected: true })).toBeOnTheScreen();
    expect(app.getPathname()).toBe('/accounts');
  });

  it('leads from an unknown link to Home', async () => {
    await renderApp({ url: '/unknown' });

    await pressButton('Go to Archive');

    expect(await screen.findByText('No mail archived yet')).toBeOnTheScreen();
  });

  it('replaces the tab bar with an action bar until the screen is left', async () => {
    const actionBar = (
      <ActionBar actions={[{ label: 'Delete', icon: Trash, onPress: jest.fn() }]} />
    );
    await renderScreen(() => <StackScreen actionBar={actionBar} />, {
      directory: './(tabs)/(archive)',
    });
    await waitUntilTextIsGone('Search');

    await pressBack();

    expect(await screen.findByRole('tab', { name: 'Search' })).toBeOnTheScreen();
  });
});

describe('starting', () => {
  it('shows the same archive after a restart', async () => {
    const app = await renderApp();
    await addMessages(await app.getArchive(), [buildMessage()]);

    await app.restartApp();

    expect(await screen.findByLabelText('Inbox, 1 message')).toBeOnTheScreen();
  });

  it('offers another attempt when the archive does not open', async () => {
    const ports = createTestPorts();
    jest.spyOn(ports.fileSystem, 'createDirectory').mockRejectedValueOnce(new Error('EIO'));
    await renderApp({ ports });

    await pressButton('Try again');

    expect(await screen.findByText('No mail archived yet')).toBeOnTheScreen();
  });

  it('shows no exception text after a render error', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});

    await renderScreen(() => {
      throw new Error('Internal detail');
    });

    expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
    expect(screen.queryByText(/Internal detail/)).toBeNull();
  });
});

it('scales text to at most 200%', async () => {
  await renderScreen(() => <Text>Sample</Text>, { textScale: 3 });

  expect(await screen.findByText('Sample')).toHaveStyle({ fontSize: 32, lineHeight: 44 });
});

describe('sheets', () => {
  function TwoSheets() {
    const [openSheet, setOpenSheet] = useState('first');
    const closeSheet = () => setOpenSheet(null);
    return (
      <StackScreen title="Behind">
        <BottomSheet title="Second" isOpen={openSheet === 'second'} onClose={closeSheet} />
        <BottomSheet title="First" isOpen={openSheet === 'first'} onClose={closeSheet}>
          <Button label="Next" onPress={() => setOpenSheet('second')} />
        </BottomSheet>
      </StackScreen>
    );
  }

  it('presents one sheet after another', async () => {
    await renderScreen(TwoSheets);

    await pressButton('Next');

    expect(await screen.findByText('Second')).toBeOnTheScreen();
    expect(screen.queryByText('First')).toBeNull();
  });

  it('closes the sheet, not the screen, on a back request', async () => {
    await renderScreen(TwoSheets);
    await screen.findByText('First');

    pressAndroidBack();

    await waitUntilTextIsGone('First');
    expect(screen.getByText('Behind')).toBeOnTheScreen();
  });

  it('confirms only when the typed text matches exactly', async () => {
    const onConfirm = jest.fn();
    await renderScreen(() => (
      <ConfirmationSheet
        isOpen
        title="Delete mailbox?"
        requiredText="Old"
        confirmLabel="Delete"
        onConfirm={onConfirm}
        onClose={jest.fn()}
      />
    ));

    await typeText('Type Old to confirm', 'old');
    fireEvent.press(screen.getByLabelText('Delete'));
    await typeText('Type Old to confirm', 'Old');
    await pressButton('Delete');

    expect(onConfirm).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['decomposed accents', 'Entwu\u0308rfe', 'Entw\u00fcrfe'],
    ['typographic quotes', 'Nora’s “old” mail', 'Nora\'s "old" mail'],
  ])('accepts keyboard text for a required text with %s', async (_name, requiredText, text) => {
    await renderScreen(() => (
      <ConfirmationSheet isOpen title="Delete?" requiredText={requiredText} confirmLabel="Delete" />
    ));

    await typeText(`Type ${requiredText} to confirm`, text);

    expect(screen.getByRole('button', { name: 'Delete' })).toBeEnabled();
  });
});

describe('a modal form with changes', () => {
  function renderChangedForm() {
    const Form = () => (
      <StackScreen title="Form" leadingAction={CANCEL_ACTION}>
        <Button label="Save" onPress={() => router.replace('/run-history')} />
        <DiscardSheet hasChanges />
      </StackScreen>
    );
    return renderScreen(Form, { directory: './(modal)' });
  }

  it('stays open on "Keep editing"', async () => {
    const app = await renderChangedForm();

    await pressButton('Cancel');
    await pressButton('Keep editing');

    await waitUntilTextIsGone('Discard your changes?');
    expect(app.getPathname()).toBe('/test');
  });

  it('closes on "Discard"', async () => {
    const app = await renderChangedForm();

    await pressButton('Cancel');
    await pressButton('Discard');

    await waitFor(() => expect(app.getPathname()).toBe('/'));
  });

  it('navigates on without a question when saved', async () => {
    const app = await renderChangedForm();

    await pressButton('Save');

    await waitFor(() => expect(app.getPathname()).toBe('/run-history'));
  });
});
