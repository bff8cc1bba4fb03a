export { ManageScreen as default } from '../../features/mailboxes/manage-screen';
