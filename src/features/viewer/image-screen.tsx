import ImageOff from 'lucide-react-native/icons/image-off';
import { useMemo } from 'react';
import { ActivityIndicator } from 'react-native';

import { buildImageDocument } from '../../core/html/build-document';
import { useServices } from '../../services/services';
import { EmptyState } from '../../ui/empty-state';
import { ErrorState } from '../../ui/error-screen';
import { SHARE_ICON } from '../../ui/platform-icons';
import { StackScreen } from '../../ui/screen/screen';
import { useTheme } from '../../ui/theme';
import { ErrorNotice } from './message-notices';
import { useViewerRoute } from './navigation';
import { useAttachmentTransfer, useImageDataUri } from './queries';

export function ImageScreen() {
  const { reference, filename = 'Image', mimeType = 'application/octet-stream' } = useViewerRoute();
  const imageQuery = useImageDataUri(reference);
  const transfer = useAttachmentTransfer();
  const shareImage = () => transfer.mutate({ method: 'shareFile', reference, filename, mimeType });

  return (
    <StackScreen
      title={filename}
      actions={[
        {
          label: 'Share',
          icon: SHARE_ICON,
          onPress: shareImage,
          isDisabled: !imageQuery.isSuccess,
        },
      ]}
    >
      {transfer.isError && <ErrorNotice error={transfer.error} />}
      {imageQuery.isPending && <ActivityIndicator aria-label="Loading" style={{ flex: 1 }} />}
      {imageQuery.isError && (
        <ErrorState error={imageQuery.error} onRetry={() => void imageQuery.refetch()} />
      )}
      {imageQuery.data === null && (
        <EmptyState
          icon={ImageOff}
          tone="neutral"
          title="No preview"
          explanation="Share the file to try it in another app."
        />
      )}
      {imageQuery.data && <ZoomableImage dataUri={imageQuery.data} label={filename} />}
    </StackScreen>
  );
}

/** A web view gives pinch zoom on both platforms. The document has no link. */
function ZoomableImage({ dataUri, label }: { dataUri: string; label: string }) {
  const { HtmlView } = useServices().device;
  const { background } = useTheme().colors;
  const html = useMemo(() => buildImageDocument(dataUri, background), [dataUri, background]);
  return <HtmlView html={html} accessibilityLabel={label} onLinkPress={() => undefined} />;
}
