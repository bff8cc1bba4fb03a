export { MailboxSelectionScreen as default } from '../../../../features/mailbox-selection/mailbox-selection-screen';
