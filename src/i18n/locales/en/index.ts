import backup from './backup.json';
import common from './common.json';
import countdown from './countdown.json';
import home from './home.json';
import legal from './legal.json';
import media from './media.json';
import onboarding from './onboarding.json';
import pairing from './pairing.json';
import partner from './partner.json';
import permissions from './permissions.json';
import plans from './plans.json';
import premium from './premium.json';
import reminders from './reminders.json';
import settings from './settings.json';
import share from './share.json';
import startup from './startup.json';
import story from './story.json';
import targets from './targets.json';
import themes from './themes.json';
import widgets from './widgets.json';

export default {
  common,
  targets,
  permissions,
  onboarding,
  home,
  story,
  plans,
  countdown,
  reminders,
  premium,
  settings,
  legal,
  pairing,
  partner,
  media,
  themes,
  share,
  widgets,
  backup,
  startup,
};
