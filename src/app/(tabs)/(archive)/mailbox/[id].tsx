export { MailboxScreen as default } from '../../../../features/messages/mailbox-screen';
