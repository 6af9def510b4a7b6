import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { wasApproved } from '#core/campaigns.js';
import { Loading, Screen, Unloaded } from '../../components';
import { useCampaignDraft } from '../../hooks/useCampaignDraft';
import { useCampaign } from '../../live';
import { discardCopies } from '../../media';
import CampaignSteps from './CampaignSteps';

const CampaignEditor = ({ campaign, orgId }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const draft = useCampaignDraft(campaign, orgId);
  // The steps leave the screen before their draft goes, and start afresh if they come back.
  const [isClearing, setClearing] = useState(false);

  const clearThen = then => async () => {
    setClearing(true);
    await draft.clear().finally(then);
    discardCopies(draft.changes.photos ?? []);
  };
  const leave = () => {
    if (!navigation.isFocused()) return;
    if (wasApproved(campaign?.status)) navigation.goBack();
    else navigation.popTo('Tabs', { screen: 'MyCampaigns' });
  };

  if (!draft.isLoaded || isClearing) {
    return (
      <Screen
        title={t(campaign ? 'campaignForm.editTitle' : 'campaignForm.newTitle')}
      >
        <Loading />
      </Screen>
    );
  }
  return (
    <CampaignSteps
      campaign={campaign}
      draft={draft}
      onSaved={clearThen(leave)}
      onDiscard={clearThen(() => setClearing(false))}
    />
  );
};

const ExistingCampaign = ({ campaignId }) => {
  const { t } = useTranslation();
  const campaign = useCampaign(campaignId);
  return campaign.data ? (
    <CampaignEditor campaign={campaign.data} />
  ) : (
    <Screen title={t('campaignForm.editTitle')}>
      <Unloaded query={campaign} />
    </Screen>
  );
};

const CampaignFormScreen = ({ route }) => {
  const campaignId = route.params?.campaignId;
  return campaignId ? (
    <ExistingCampaign campaignId={campaignId} />
  ) : (
    <CampaignEditor orgId={route.params?.orgId} />
  );
};

export default CampaignFormScreen;
