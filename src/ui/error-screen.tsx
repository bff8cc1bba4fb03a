import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { SafeAreaView } from 'react-native-safe-area-context';

import { getErrorCode, getErrorText } from '../core/errors/archive-error';
import { useAnnouncement } from './announce';
import { Button } from './button';
import { EmptyState } from './empty-state';
import { useTheme } from './theme';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

/** Takes the position of content that could not be loaded. */
export function ErrorState({ error, onRetry }: ErrorStateProps) {
  const { title, explanation } = getErrorText(getErrorCode(error));
  useAnnouncement(title);
  return (
    <EmptyState icon={CircleAlert} tone="danger" title={title} explanation={explanation}>
      <Button label="Try again" variant="tonal" onPress={onRetry} />
    </EmptyState>
  );
}

/** An ErrorState that fills the window, for failures outside the navigator. */
export function ErrorScreen(props: ErrorStateProps) {
  const { colors } = useTheme();
  return (
    <SafeAreaView style={{ flex: 1, backgroundColor: colors.background }}>
      <ErrorState {...props} />
    </SafeAreaView>
  );
}
