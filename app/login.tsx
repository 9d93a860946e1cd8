export { LoginScreen as default } from '../ui/account/LoginScreen';
