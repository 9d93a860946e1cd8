export { TeamScreen as default } from '../../ui/team/TeamScreen';
