import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isEditable, wasApproved } from '#core/campaigns.js';
import { Button, OfflineNotice, Row } from '../../components';
import useOnline from '../../hooks/useOnline';

const OwnerActions = ({ campaign }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useOnline();
  const isApproved = wasApproved(campaign.status);

  const actions = [
    isApproved && {
      screen: 'Dashboard',
      icon: 'chart-bar',
      label: t('campaign.owner.dashboard'),
    },
    isEditable(campaign.status) && {
      screen: 'CampaignForm',
      icon: 'pencil-outline',
      label: t('common.edit'),
    },
    isApproved && {
      screen: 'PostUpdate',
      icon: 'note-plus-outline',
      label: t('campaign.owner.postUpdate'),
    },
    isApproved && {
      screen: 'Withdraw',
      icon: 'wallet-outline',
      label: t('campaign.owner.withdraw'),
      disabled: !isOnline,
    },
  ];

  return (
    <>
      <Row wrap>
        {actions.filter(Boolean).map(({ screen, ...button }) => (
          <Button
            key={screen}
            compact
            variant="secondary"
            onPress={() =>
              navigation.navigate(screen, { campaignId: campaign.id })
            }
            style={styles.action}
            {...button}
          />
        ))}
      </Row>
      {isApproved && (
        <OfflineNotice>{t('campaign.owner.offline')}</OfflineNotice>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  action: { flexGrow: 1, flexBasis: '40%', alignSelf: 'stretch' },
});

export default memo(OwnerActions);
