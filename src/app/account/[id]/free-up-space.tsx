export { FreeUpSpaceScreen as default } from '../../../features/free-up-space/free-up-space-screen';
