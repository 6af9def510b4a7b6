import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import {
  Card,
  IconRow,
  Loaded,
  Notice,
  ReceiptCard,
  Screen,
  showError,
  Text,
} from '../../components';
import { useLanguage } from '../../i18n';
import DocumentButtons from '../../media/DocumentButtons';
import { donationQuery } from '../../services/donationService';
import { donorReceiptPdf } from '../../services/updateService';
import NothingCredited from './NothingCredited';

const Receipt = ({ donation, navigation }) => {
  const { t } = useTranslation();
  const { id: donationId, campaignId, supportContact } = donation;
  const isReversed = donation.status === 'reversed';
  return (
    <>
      {isReversed && (
        <Notice tone="danger" title={t('receipt.reversed.title')}>
          {t('receipt.reversed.message')}
        </Notice>
      )}
      <ReceiptCard donation={donation} />
      {donation.anonymous && (
        <Notice tone="neutral" icon="incognito">
          {t('receipt.anonymous')}
        </Notice>
      )}
      <Card flush>
        {!isReversed && (
          <IconRow
            icon="map-marker-path"
            title={t('receipt.trace.title')}
            onPress={() => navigation.navigate('Trace', { donationId })}
          />
        )}
        <IconRow
          icon="book-open-outline"
          title={t('receipt.openLedger')}
          onPress={() =>
            navigation.navigate('Campaign', { campaignId, tab: 'ledger' })
          }
        />
        <IconRow
          icon="web"
          title={t('receipt.openPage')}
          onPress={() => Linking.openURL(donation.receipt.url).catch(showError)}
        />
      </Card>
      {supportContact ? (
        <Text selectable variant="small" color="muted" align="center">
          {t('receipt.support', { contact: supportContact })}
        </Text>
      ) : null}
    </>
  );
};

const ReceiptScreen = ({ route, navigation }) => {
  const { t } = useTranslation();
  const language = useLanguage();
  const query = useQuery(donationQuery(route.params.donationId));

  return (
    <Screen
      title={t('receipt.title')}
      onRefresh={query.refetch}
      footer={
        query.data?.receipt && (
          <DocumentButtons
            format="PDF"
            file={donorReceiptPdf(query.data, language)}
          />
        )
      }
    >
      <Loaded query={query}>
        {donation =>
          donation.receipt ? (
            <Receipt donation={donation} navigation={navigation} />
          ) : (
            <NothingCredited donation={donation} />
          )
        }
      </Loaded>
    </Screen>
  );
};

export default ReceiptScreen;
