export { Desk as default } from '../../ui/team/Desk';
