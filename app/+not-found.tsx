export { MissingScreen as default } from '../ui/shell/MissingScreen';
