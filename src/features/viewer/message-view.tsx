import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MessageContent } from '../../core/archive/viewer/message-content';
import type { MessageStatus } from '../../core/archive/viewer/message-status';
import type { MessageReference } from '../../core/archive/viewer/read-message';
import { Separator } from '../../ui/group';
import { SPACING } from '../../ui/tokens';
import { AttachmentPanel } from './attachment-panel';
import { DetailsSheet } from './details-sheet';
import { EncodingSheet } from './encoding-sheet';
import { MessageBody } from './message-body';
import { MessageHeader } from './message-header';
import { BodyNotices, EncodingNotice, ErrorNotice, MissingImagesNotice } from './message-notices';
import type { CharsetChoice } from './use-charset-choice';

interface MessageViewProps {
  reference: MessageReference;
  status: MessageStatus;
  content: MessageContent;
  charsetChoice: CharsetChoice;
}

export function MessageView({ reference, status, content, charsetChoice }: MessageViewProps) {
  const [openSheet, setOpenSheet] = useState<'details' | 'encoding' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const openEncodingSheet = () => setOpenSheet('encoding');
  const isAttached = reference.partPath.length > 0;
  const { body, attachments } = content;

  const header = (
    <>
      <MessageHeader
        fields={content}
        status={isAttached ? null : status}
        onShowDetails={() => setOpenSheet('details')}
      />
      <View style={styles.separator}>
        <Separator />
      </View>
      {body.missingUrls.size > 0 && (
        <MissingImagesNotice
          message={status.message}
          missingCount={body.missingUrls.size}
          canRetry={status.isExternalContentEnabled && !isAttached}
        />
      )}
      <EncodingNotice
        charset={charsetChoice.charset}
        hasDecodingErrors={content.hasDecodingErrors}
        onChooseEncoding={openEncodingSheet}
      />
      {charsetChoice.error !== null && <ErrorNotice error={charsetChoice.error} />}
      <BodyNotices content={content} />
    </>
  );

  return (
    <>
      <MessageBody
        body={body}
        header={header}
        renderFooter={(isScrolled) =>
          attachments.length > 0 && (
            <AttachmentPanel
              reference={reference}
              attachments={attachments}
              isCollapsed={isScrolled}
            />
          )
        }
      />
      <DetailsSheet
        isOpen={openSheet === 'details'}
        onClose={closeSheet}
        fields={content}
        onChooseEncoding={openEncodingSheet}
      />
      <EncodingSheet
        isOpen={openSheet === 'encoding'}
        onClose={closeSheet}
        charset={charsetChoice.charset}
        onSelect={(charset) => {
          charsetChoice.selectCharset(charset);
          closeSheet();
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({ separator: { marginHorizontal: SPACING.lg } });
