import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { wasApproved } from '#core/campaigns.js';
import { formatTzs } from '#core/money.js';
import {
  CampaignRow,
  Fact,
  StandingChip,
  StandingNotice,
} from '../../components';
import { ruledOff } from '../../theme';

const OwnCampaignRow = ({ campaign }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <CampaignRow
      campaign={campaign}
      chip={<StandingChip campaign={campaign} />}
      onPress={() =>
        navigation.navigate('Dashboard', { campaignId: campaign.id })
      }
    >
      {campaign.status === 'rejected' && <StandingNotice campaign={campaign} />}
      {wasApproved(campaign.status) && (
        <View style={styles.balance}>
          <Fact
            label={t('dashboard.available')}
            value={formatTzs(campaign.availableTzs)}
          />
        </View>
      )}
    </CampaignRow>
  );
};

const styles = StyleSheet.create({
  balance: ruledOff,
});

export default memo(OwnCampaignRow);
