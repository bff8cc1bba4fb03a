import Archive from 'lucide-react-native/icons/archive';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { IconComponent } from '../../ui/icon';
import type { Tone } from '../../ui/tokens';
import type { OutcomeStatus } from './run-outcome';

export const OUTCOME_ICONS: Record<OutcomeStatus, { icon: IconComponent; tone: Tone }> = {
  success: { icon: CircleCheck, tone: 'accent' },
  partial: { icon: TriangleAlert, tone: 'warning' },
  cancelled: { icon: CircleStop, tone: 'neutral' },
  limitReached: { icon: Archive, tone: 'warning' },
  failed: { icon: CircleAlert, tone: 'danger' },
};
