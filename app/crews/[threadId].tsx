export { CrewThreadScreen as default } from '../../ui/team/CrewThreadScreen';
