import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  AboutOrg,
  Button,
  CampaignRow,
  Empty,
  PagedList,
  Screen,
  Section,
  Unloaded,
} from '../../components';
import useRefreshOnFocus from '../../hooks/useRefreshOnFocus';
import { orgCampaignsQuery, orgQuery } from '../../services/orgService';
import { useUser } from '../../store/session';
import ManagerActions from './ManagerActions';
import OrgHeader from './OrgHeader';
import { OrgNotice } from './OrgStanding';
import SupportBar from './SupportBar';

const renderCampaign = ({ item }) => <CampaignRow campaign={item} />;

const OrgScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { orgId } = route.params;
  const user = useUser();
  const profile = useQuery(orgQuery(orgId));
  const campaigns = useInfiniteQuery(orgCampaignsQuery(orgId));
  useRefreshOnFocus(profile);
  useRefreshOnFocus(campaigns);

  const org = profile.data;
  // A saved copy must not go on vouching for an NGO that staff have since hidden.
  const isGone = profile.error?.code === 'not_found';
  if (!org || isGone) {
    return (
      <Screen title={t('orgs.profile')}>
        {isGone ? (
          <Empty icon="domain-off" tone="neutral" title={t('orgs.gone')} />
        ) : (
          <Unloaded query={profile} />
        )}
      </Screen>
    );
  }

  const isManager = org.ownerId === user?.id;
  const needsCampaign =
    isManager && campaigns.data?.pages[0].items.length === 0;
  return (
    <Screen
      bare
      scroll={false}
      footer={
        needsCampaign ? (
          <ManagerActions org={org} />
        ) : (
          org.verified && <SupportBar org={org} isManager={isManager} />
        )
      }
    >
      <PagedList
        query={campaigns}
        onRefresh={profile.refetch}
        renderItem={renderCampaign}
        header={
          <>
            <OrgHeader org={org} isManager={isManager} />
            <OrgNotice org={org} />
            <AboutOrg org={org} />
            <Section title={t('orgs.activeCampaigns')} />
          </>
        }
        empty={{ icon: 'bullhorn-outline', title: t('orgs.noCampaigns') }}
        footer={
          isManager ? (
            !needsCampaign && <ManagerActions org={org} />
          ) : (
            <Button
              compact
              variant="quiet"
              icon="flag-outline"
              label={t('report.title.org')}
              onPress={() =>
                navigation.navigate('Report', {
                  targetType: 'org',
                  targetId: orgId,
                })
              }
            />
          )
        }
      />
    </Screen>
  );
};

export default OrgScreen;
