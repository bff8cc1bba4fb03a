export { MessageScreen as default } from '../../../features/viewer/message-screen';
