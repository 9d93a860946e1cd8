export { RegisterScreen as default } from '../ui/account/RegisterScreen';
