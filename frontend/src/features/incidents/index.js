export { RecentIncidents } from './components/RecentIncidents';
