export { AccountFormScreen as default } from '../../../../features/accounts/form/account-form-screen';
