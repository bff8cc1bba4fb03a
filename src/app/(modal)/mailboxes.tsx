export { MailboxManageScreen as default } from '../../features/mailboxes/mailbox-manage-screen';
