import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorCode, getErrorText, type ErrorCode } from '../core/errors/archive-error';
import { useAnnouncement } from './announce';
import { InlineButton, type Action } from './button';
import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { useTheme } from './theme';
import { RADIUS, SPACING, TONES, type Tone } from './tokens';

const TONE_ICONS = {
  accent: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
  neutral: Info,
};
/** An action with a longer label goes below the text instead of beside it. */
const MAX_TRAILING_LABEL_LENGTH = 8;

interface BannerProps extends PropsWithChildren {
  tone: Tone;
  title: string;
  explanation?: string;
  icon?: IconComponent;
  action?: Action;
  /** Has screen readers speak the banner when it appears. Set it for the result of an action. */
  isAnnounced?: boolean;
}

export function Banner({
  tone,
  title,
  explanation,
  icon = TONE_ICONS[tone],
  action,
  isAnnounced = false,
  children,
}: BannerProps) {
  const { colors, isLargeText } = useTheme();
  useAnnouncement(isAnnounced ? `${title}. ${explanation ?? ''}` : null);

  const { foreground, background } = TONES[tone];
  const button = action && (
    <InlineButton {...action} color={tone === 'neutral' ? 'accent' : tone} />
  );
  const isActionTrailing =
    !isLargeText && action !== undefined && action.label.length <= MAX_TRAILING_LABEL_LENGTH;
  return (
    <View
      role={isAnnounced ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      {!isLargeText && <Icon icon={icon} size={20} color={foreground} />}
      <View style={styles.texts}>
        <Text
          variant="subhead"
          weight="semibold"
          color={tone === 'neutral' ? 'textPrimary' : foreground}
        >
          {title}
        </Text>
        {explanation !== undefined && <Text variant="footnote">{explanation}</Text>}
        {children}
        {button && !isActionTrailing && <View style={styles.actionBelow}>{button}</View>}
      </View>
      {isActionTrailing && <View style={styles.trailingAction}>{button}</View>}
    </View>
  );
}

type ErrorBannerProps = ({ error: unknown } | { code: ErrorCode }) & {
  /** Replaces the error's own explanation where the screen knows better what was kept. */
  explanation?: string;
  action?: Action;
};

/** Shows the user's text for a thrown value or a stored code, never the exception's message. */
export function ErrorBanner({ explanation, action, ...source }: ErrorBannerProps) {
  const code = 'code' in source ? source.code : getErrorCode(source.error);
  const text = getErrorText(code);
  const isOffline = code === 'offline';
  return (
    <Banner
      isAnnounced
      tone={isOffline ? 'warning' : 'danger'}
      icon={isOffline ? WifiOff : CircleAlert}
      title={text.title}
      explanation={explanation ?? text.explanation}
      action={action}
    />
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.group,
  },
  texts: { flex: 1, gap: 2 },
  actionBelow: { alignItems: 'flex-start', marginTop: SPACING.xs },
  trailingAction: { alignSelf: 'center' },
});
