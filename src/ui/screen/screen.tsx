import X from 'lucide-react-native/icons/x';

import { goBack } from '../navigation';
import type { HeaderAction } from './header-button';
import { ScreenFrame, type ScreenProps } from './screen-frame';
import { FormScroll } from './screen-scroll';
import { StackHeader, type StackHeaderProps } from './stack-header';
import { TabHeader } from './tab-header';

/** The `leadingAction` of the first screen of a modal. */
export const CANCEL_ACTION: HeaderAction = { label: 'Cancel', androidIcon: X, onPress: goBack };

interface TabScreenProps extends ScreenProps {
  title: string;
  actions?: HeaderAction[];
}

/** The first screen of a tab. Its child is usually a ScreenScroll or a ScreenList. */
export function TabScreen({ title, actions = [], ...screen }: TabScreenProps) {
  return (
    <ScreenFrame
      {...screen}
      renderHeader={(isScrolled) => (
        <TabHeader title={title} actions={actions} isScrolled={isScrolled} />
      )}
    />
  );
}

type StackScreenProps = ScreenProps & StackHeaderProps;

/** A pushed or modal screen. Its child is usually a ScreenScroll or a ScreenList. */
export function StackScreen({
  title,
  subtitle,
  backLabel,
  leadingAction,
  actions,
  ...screen
}: StackScreenProps) {
  const header = { title, subtitle, backLabel, leadingAction, actions };
  return <ScreenFrame {...screen} renderHeader={() => <StackHeader {...header} />} />;
}

/** A StackScreen that scrolls its children and keeps the focused field above the keyboard. */
export function FormScreen({ background = 'surface', children, ...screen }: StackScreenProps) {
  return (
    <StackScreen background={background} {...screen}>
      <FormScroll>{children}</FormScroll>
    </StackScreen>
  );
}
