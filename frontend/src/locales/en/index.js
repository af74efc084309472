import amendments from './amendments.json';
import auth from './auth.json';
import claims from './claims.json';
import clients from './clients.json';
import common from './common.json';
import errors from './errors.json';
import evidence from './evidence.json';
import exportText from './export.json';
import history from './history.json';
import home from './home.json';
import incidents from './incidents.json';
import navigation from './navigation.json';
import pack from './pack.json';
import plans from './plans.json';
import sessions from './sessions.json';
import settings from './settings.json';
import shared from './shared.json';
import sharing from './sharing.json';
import sync from './sync.json';
import team from './team.json';
import terminology from './terminology.json';

export const englishText = {
  amendments,
  auth,
  claims,
  clients,
  common,
  errors,
  evidence,
  export: exportText,
  history,
  home,
  incidents,
  navigation,
  pack,
  plans,
  sessions,
  settings,
  shared,
  sharing,
  sync,
  team,
  terminology,
};
