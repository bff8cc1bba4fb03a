export { TabStack as default } from '../../../features/shell/stacks';

export const unstable_settings = { anchor: 'index' };
