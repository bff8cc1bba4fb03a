import { useMutation } from '@tanstack/react-query';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Mail from 'lucide-react-native/icons/mail';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../services/services';
import { Banner } from '../../ui/banner';
import { Button, ButtonRow } from '../../ui/button';
import { BottomSheet } from '../../ui/sheet/bottom-sheet';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';

const WEB_LINK = {
  icon: ExternalLink,
  title: 'Open this link?',
  explanation: 'It opens in your browser, and the site can see that you visited.',
  buttonLabel: 'Open link',
};
const MAIL_LINK = {
  icon: Mail,
  title: 'Write to this address?',
  explanation: 'A new message opens in your mail app.',
  buttonLabel: 'Open mail app',
};

interface LinkSheetProps {
  /** Null closes the sheet. */
  url: URL | null;
  onClose: () => void;
}

/** Shows where a link leads, because its text can claim any destination. */
export function LinkSheet({ url, onClose }: LinkSheetProps) {
  const { colors } = useTheme();
  const { sharing } = useServices().device;
  const openMutation = useMutation({
    mutationFn: (href: string) => sharing.openUrl(href),
    onSuccess: onClose,
  });

  const isMailLink = url?.protocol === 'mailto:';
  const { buttonLabel, ...heading } = isMailLink ? MAIL_LINK : WEB_LINK;
  const href = url?.href ?? '';
  return (
    <BottomSheet
      {...heading}
      isOpen={url !== null}
      onClose={onClose}
      onClosed={openMutation.reset}
      footer={
        <ButtonRow>
          <Button variant="neutral" label="Cancel" onPress={onClose} />
          <Button label={buttonLabel} onPress={() => openMutation.mutate(href)} />
        </ButtonRow>
      }
    >
      <View style={[styles.destination, { backgroundColor: colors.fill }]}>
        <Text variant="headline">{isMailLink ? url.pathname : url?.hostname}</Text>
        <Text variant="footnote" color="textSecondary" numberOfLines={5} selectable>
          {href}
        </Text>
      </View>
      {openMutation.isError && (
        <Banner
          isAnnounced
          tone="danger"
          title="No app could open it"
          explanation="Press and hold the address to copy it."
        />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  destination: { gap: SPACING.xs, padding: SPACING.lg, borderRadius: RADIUS.group },
});
