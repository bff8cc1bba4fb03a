import { ActivityIndicator } from 'react-native';

import { useTheme } from './theme';

/** Takes the position of a row's icon while its work is in progress. */
export function Spinner() {
  const { colors } = useTheme();
  return <ActivityIndicator aria-hidden color={colors.accent} style={{ width: 22, height: 22 }} />;
}
