import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Card, IconRow, ReceiptCard, Screen } from '../../components';
import Outcome from './Outcome';

const ThankYou = ({ donation }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = screen => () =>
    navigation.navigate(screen, { donationId: donation.id });

  return (
    <Screen
      title={t('donate.donation')}
      footer={
        <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      }
    >
      <Outcome
        icon="check-bold"
        tone="success"
        title={t('donate.thanks.title')}
        message={t('donate.thanks.message')}
      />
      <ReceiptCard donation={donation} />
      <Card flush>
        <IconRow
          icon="map-marker-path"
          title={t('donate.thanks.trace')}
          subtitle={t('donate.thanks.traceHelp')}
          onPress={open('Trace')}
        />
        <IconRow
          icon="receipt-text-outline"
          title={t('donate.thanks.receipt')}
          subtitle={t('donate.thanks.receiptHelp')}
          onPress={open('Receipt')}
        />
        {donation.supportContact ? (
          <IconRow
            icon="headset"
            tone="neutral"
            title={t('donate.facts.support')}
            subtitle={donation.supportContact}
          />
        ) : null}
      </Card>
    </Screen>
  );
};

export default ThankYou;
