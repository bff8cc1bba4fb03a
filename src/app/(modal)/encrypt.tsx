export { EncryptScreen as default } from '../../features/settings/encrypt-screen';
