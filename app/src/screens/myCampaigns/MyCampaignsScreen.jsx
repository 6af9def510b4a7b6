import { useInfiniteQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button, OfflineNotice, PagedList, Screen } from '../../components';
import { useUnsentDraft } from '../../hooks/useCampaignDraft';
import useOnline from '../../hooks/useOnline';
import useRefreshOnFocus from '../../hooks/useRefreshOnFocus';
import { ownCampaignsQuery } from '../../services/fundraisingService';
import DraftCard from './DraftCard';
import OwnCampaignRow from './OwnCampaignRow';

const renderCampaign = ({ item }) => <OwnCampaignRow campaign={item} />;

const MyCampaignsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const campaigns = useInfiniteQuery(ownCampaignsQuery());
  const draft = useUnsentDraft();
  useRefreshOnFocus(campaigns);
  const openForm = () => navigation.navigate('CampaignForm');

  return (
    <Screen
      scroll={false}
      title={t('common.tabs.MyCampaigns')}
      footer={
        draft ? (
          <Button
            icon="pencil-outline"
            label={t('myCampaigns.continueDraft')}
            onPress={openForm}
          />
        ) : (
          <>
            <OfflineNotice>{t('myCampaigns.offline')}</OfflineNotice>
            <Button
              icon="plus"
              label={t('myCampaigns.start')}
              disabled={!isOnline}
              onPress={openForm}
            />
          </>
        )
      }
    >
      <PagedList
        query={campaigns}
        renderItem={renderCampaign}
        header={draft && <DraftCard draft={draft} onPress={openForm} />}
        empty={
          draft
            ? null
            : {
                icon: 'bullhorn-outline',
                title: t('myCampaigns.empty.title'),
                message: t('myCampaigns.empty.message'),
              }
        }
      />
    </Screen>
  );
};

export default MyCampaignsScreen;
