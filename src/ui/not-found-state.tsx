import { Button } from './button';
import { EmptyState } from './empty-state';
import type { IconComponent } from './icon';
import { goBack } from './navigation';

interface NotFoundStateProps {
  icon: IconComponent;
  title: string;
  explanation: string;
}

/** Replaces the content of a screen whose route names a record that does not exist. */
export function NotFoundState(props: NotFoundStateProps) {
  return (
    <EmptyState tone="neutral" {...props}>
      <Button label="Go back" variant="tonal" onPress={goBack} />
    </EmptyState>
  );
}
