import { createContext } from 'react';

/** Hides or shows the tab bar. Null outside the tabs. */
export const SetTabBarHiddenContext = createContext<((isHidden: boolean) => void) | null>(null);

interface ScreenBody {
  /** The space that scrolling content leaves at its end for the home indicator. */
  bottomInset: number;
  footerHeight: number;
  setIsScrolled: (isScrolled: boolean) => void;
  setIsOverflowing: (isOverflowing: boolean) => void;
}

export const ScreenBodyContext = createContext<ScreenBody>({
  bottomInset: 0,
  footerHeight: 0,
  setIsScrolled: () => undefined,
  setIsOverflowing: () => undefined,
});
