export { ModalStack as default } from '../../features/shell/stacks';
