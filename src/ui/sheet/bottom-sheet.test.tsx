import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Modal, Platform, ScrollView } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { ThemeProvider } from '../theme';
import { BottomSheet } from './bottom-sheet';
import { SheetQueueProvider } from './sheet-queue';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

const onClosed = jest.fn();

function Sheets({ openTitle }) {
  return (
    <SafeAreaInsetsContext value={NO_INSETS}>
      <ThemeProvider>
        <SheetQueueProvider>
          <BottomSheet title="First" isOpen={openTitle === 'First'} onClosed={onClosed} />
          <BottomSheet title="Second" isOpen={openTitle === 'Second'} />
        </SheetQueueProvider>
      </ThemeProvider>
    </SafeAreaInsetsContext>
  );
}

function sendModalEvent(eventName) {
  fireEvent(screen.UNSAFE_getByType(Modal), eventName);
}

it('scrolls to its end, where a text field is, once the keyboard has opened', () => {
  render(<Sheets openTitle="First" />);
  const [, onKeyboardShown] = KeyboardEvents.addListener.mock.calls.findLast(
    ([eventName]) => eventName === 'keyboardDidShow',
  );

  onKeyboardShown();

  expect(screen.UNSAFE_getByType(ScrollView).instance.scrollToEnd).toHaveBeenCalled();
});

describe('a sheet that iOS is dismissing', () => {
  beforeEach(async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    onClosed.mockClear();
    render(<Sheets openTitle="First" />);
    sendModalEvent('show');
    screen.rerender(<Sheets openTitle="Second" />);
    await waitFor(() => expect(screen.UNSAFE_getByType(Modal).props.visible).toBe(false));
  });

  it('delays the next sheet until the dismissal has ended', () => {
    expect(screen.queryByText('Second')).toBeNull();

    sendModalEvent('dismiss');

    expect(screen.getByText('Second')).toBeOnTheScreen();
  });

  it('delays onClosed until the dismissal has ended', () => {
    expect(onClosed).not.toHaveBeenCalled();

    sendModalEvent('dismiss');

    expect(onClosed).toHaveBeenCalledTimes(1);
  });

  it('shows again if it was reopened meanwhile', () => {
    screen.rerender(<Sheets openTitle="First" />);

    sendModalEvent('dismiss');

    expect(screen.getByText('First')).toBeOnTheScreen();
  });
});
