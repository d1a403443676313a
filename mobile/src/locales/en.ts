import { accounts } from './en/accounts';
import { activity } from './en/activity';
import { audiences } from './en/audiences';
import { background } from './en/background';
import { brand } from './en/brand';
import { catalogue } from './en/catalogue';
import { clients } from './en/clients';
import { common } from './en/common';
import { downloads } from './en/downloads';
import { exporting } from './en/exporting';
import { folders } from './en/folders';
import { galleries } from './en/galleries';
import { home } from './en/home';
import { inPerson } from './en/inPerson';
import { kept } from './en/kept';
import { library } from './en/library';
import { messages } from './en/messages';
import { notifications } from './en/notifications';
import { plan } from './en/plan';
import { player } from './en/player';
import { requests } from './en/requests';
import { restoring } from './en/restoring';
import { review } from './en/review';
import { search } from './en/search';
import { settings } from './en/settings';
import { sharing } from './en/sharing';
import { signatures } from './en/signatures';
import { team } from './en/team';
import { trash } from './en/trash';
import { uploads } from './en/uploads';
import { viewer } from './en/viewer';
import { workspaces } from './en/workspaces';

/** One namespace per area. */
export const en = {
  accounts,
  activity,
  audiences,
  background,
  brand,
  catalogue,
  clients,
  common,
  downloads,
  exporting,
  folders,
  galleries,
  home,
  inPerson,
  kept,
  library,
  messages,
  notifications,
  plan,
  player,
  requests,
  restoring,
  review,
  search,
  settings,
  sharing,
  signatures,
  team,
  trash,
  uploads,
  viewer,
  workspaces,
};
