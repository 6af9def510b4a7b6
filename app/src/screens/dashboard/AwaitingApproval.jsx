import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Card, IconRow, Screen, Section } from '../../components';
import DashboardHeading from './DashboardHeading';

const NEXT_STEP_ICONS = {
  review: 'shield-check-outline',
  share: 'share-variant-outline',
  account: 'receipt-text-outline',
};

const AwaitingApproval = ({ campaign, onRefresh }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      title={t('dashboard.title')}
      onRefresh={onRefresh}
      footer={
        <Button
          icon="pencil-outline"
          variant={
            campaign.status === 'pending_review' ? 'secondary' : 'primary'
          }
          label={t(
            campaign.status === 'rejected'
              ? 'dashboard.editAndResubmit'
              : 'dashboard.edit',
          )}
          onPress={() =>
            navigation.navigate('CampaignForm', { campaignId: campaign.id })
          }
        />
      }
    >
      <DashboardHeading campaign={campaign} />
      <Section title={t('dashboard.whatNext')}>
        <Card flush>
          {Object.entries(NEXT_STEP_ICONS).map(([step, icon]) => (
            <IconRow
              key={step}
              icon={icon}
              title={t(`dashboard.next.${step}.title`)}
              subtitle={t(`dashboard.next.${step}.message`)}
            />
          ))}
        </Card>
      </Section>
    </Screen>
  );
};

export default AwaitingApproval;
