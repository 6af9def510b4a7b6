import { useNavigation } from '@react-navigation/native';
import { CampaignStrip, StandingChip, StandingNotice } from '../../components';

const DashboardHeading = ({ campaign }) => {
  const navigation = useNavigation();
  return (
    <>
      <CampaignStrip
        campaign={campaign}
        onPress={() =>
          navigation.navigate('Campaign', { campaignId: campaign.id })
        }
      >
        <StandingChip campaign={campaign} />
      </CampaignStrip>
      <StandingNotice campaign={campaign} />
    </>
  );
};

export default DashboardHeading;
