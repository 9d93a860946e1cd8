export { FilterScreen as default } from '../ui/filter/FilterScreen';
