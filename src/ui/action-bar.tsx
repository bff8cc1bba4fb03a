import { BottomBar, BottomBarItem } from './bottom-bar';
import type { Action } from './button';
import type { IconComponent } from './icon';

interface BarAction extends Action {
  icon: IconComponent;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

/** Pass it as a screen's `actionBar`, which hides the tab bar. */
export function ActionBar({ actions }: { actions: BarAction[] }) {
  return (
    <BottomBar role="toolbar">
      {actions.map(({ isDestructive, ...action }) => (
        <BottomBarItem key={action.label} color={isDestructive ? 'danger' : 'accent'} {...action} />
      ))}
    </BottomBar>
  );
}
