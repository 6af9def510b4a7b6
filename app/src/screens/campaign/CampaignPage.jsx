import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList, Screen, SegmentedTabs, Story } from '../../components';
import { useLiveCampaign } from '../../live';
import { stateOf } from '../../services/campaignService';
import { titleOf } from '../../utils/campaignTitle';
import useLedgerTab from '../ledger/useLedgerTab';
import useUpdatesTab from '../updates/useUpdatesTab';
import CampaignBar from './CampaignBar';
import CampaignPhotos from './CampaignPhotos';
import DonateBar from './DonateBar';
import LiveFeed from './LiveFeed';
import OwnerActions from './OwnerActions';
import RaisedSoFar from './RaisedSoFar';
import StatusNotice from './StatusNotice';

const TABS = ['story', 'donations', 'updates', 'ledger'];

// How far the page scrolls before its title passes under the buttons.
const TITLE_OFFSET = 130;

/** One list under every tab, so that switching between them keeps the reader's place. */
const CampaignPage = ({ campaign, tab = 'story', onRefresh }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isScrolled, setScrolled] = useState(false);
  useLiveCampaign(campaign.id);

  // Of a paused or ended campaign, a stranger is sent the accounts and nothing else.
  const isLedgerOnly = campaign.view === 'ledger';
  const openTab = isLedgerOnly ? 'ledger' : tab;
  const title = titleOf(campaign);
  const isOpen = stateOf(campaign) === 'active';

  const lists = {
    story: { header: <Story campaign={campaign} /> },
    donations: {
      header: <LiveFeed campaignId={campaign.id} isOpen={isOpen} />,
    },
    updates: useUpdatesTab(campaign, openTab === 'updates'),
    ledger: useLedgerTab(campaign, openTab === 'ledger'),
  };

  return (
    <Screen
      bare
      scroll={false}
      footer={isOpen && <DonateBar campaignId={campaign.id} />}
    >
      <CampaignBar campaign={campaign} title={isScrolled ? title : null} />
      <PagedList
        {...lists[openTab]}
        onRefresh={onRefresh}
        onScroll={event =>
          setScrolled(event.nativeEvent.contentOffset.y > TITLE_OFFSET)
        }
        header={
          <>
            <CampaignPhotos campaign={campaign} title={title} />
            <StatusNotice campaign={campaign} />
            {!isLedgerOnly && (
              <RaisedSoFar campaign={campaign} isOpen={isOpen} />
            )}
            {campaign.viewer?.isOwner && <OwnerActions campaign={campaign} />}
            {!isLedgerOnly && (
              <SegmentedTabs
                options={TABS.map(value => ({
                  value,
                  label: t(`campaign.tabs.${value}`),
                }))}
                value={openTab}
                onChange={next => navigation.setParams({ tab: next })}
              />
            )}
            {lists[openTab].header}
          </>
        }
      />
    </Screen>
  );
};

export default CampaignPage;
