import activity from './activity.json';
import auth from './auth.json';
import campaign from './campaign.json';
import campaignForm from './campaignForm.json';
import common from './common.json';
import dashboard from './dashboard.json';
import donate from './donate.json';
import home from './home.json';
import ledger from './ledger.json';
import media from './media.json';
import myCampaigns from './myCampaigns.json';
import notifications from './notifications.json';
import orgs from './orgs.json';
import profile from './profile.json';
import receipt from './receipt.json';
import report from './report.json';
import share from './share.json';
import staff from './staff.json';
import updates from './updates.json';
import wallets from './wallets.json';
import withdraw from './withdraw.json';

export default {
  activity,
  auth,
  campaign,
  campaignForm,
  common,
  dashboard,
  donate,
  home,
  ledger,
  media,
  myCampaigns,
  notifications,
  orgs,
  profile,
  receipt,
  report,
  share,
  staff,
  updates,
  wallets,
  withdraw,
};
