export { ProfileScreen } from './profile-screen';
export { roles } from './roles';
export { TeamScreen } from './team-screen';
