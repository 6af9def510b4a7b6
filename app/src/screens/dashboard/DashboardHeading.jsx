import { useNavigation } from '@react-navigation/native';
import { CampaignStrip } from '../../components';
import { StandingChip, StandingNotice } from '../myCampaigns/Standing';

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
