export { DeleteAccountButton } from './DeleteAccountButton';
export { SignOutButton } from './SignOutButton';
