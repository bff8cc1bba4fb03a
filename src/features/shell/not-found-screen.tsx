import { router } from 'expo-router';
import Link2Off from 'lucide-react-native/icons/link-2-off';

import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { StackScreen } from '../../ui/screen/screen';

export function NotFoundScreen() {
  return (
    <StackScreen leadingAction={null}>
      <EmptyState
        icon={Link2Off}
        tone="neutral"
        title="Nothing here"
        explanation="This link doesn’t lead anywhere in Email Archive."
      >
        <Button label="Go to Archive" variant="tonal" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </StackScreen>
  );
}
