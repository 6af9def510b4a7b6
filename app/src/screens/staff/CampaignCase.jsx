import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatTzs } from '#core/money.js';
import { regionName } from '#core/regions.js';
import {
  CampaignCover,
  Card,
  Destination,
  Fact,
  Notice,
  Section,
  Story,
  Text,
  Touchable,
} from '../../components';
import { radius } from '../../theme';
import Person from './Person';

const CampaignCase = ({ item: campaign }) => {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { category, photos, wallet } = campaign;
  return (
    <>
      {photos.length > 0 && (
        <Touchable
          aria-label={t('media.photo', { number: 1 })}
          onPress={() => navigation.navigate('Viewer', { photos, index: 0 })}
        >
          <CampaignCover
            category={category}
            uri={photos[0].mediumUrl}
            style={styles.cover}
          />
        </Touchable>
      )}
      <Card>
        <Text selectable variant="heading">
          {campaign.title}
        </Text>
        <Fact label={t('staff.goal')} value={formatTzs(campaign.goalTzs)} />
        <Fact
          label={t('staff.category')}
          value={t(`common.category.${category}`)}
        />
        <Fact
          label={t('common.region')}
          value={regionName(campaign.region, i18n.language)}
        />
      </Card>
      <Story campaign={{ ...campaign, ownerName: null }} />
      <Person title={t('campaign.organiser')} person={campaign.owner} />
      {wallet?.phone ? (
        <Section title={t('staff.paidTo')}>
          <Card>
            <Destination wallet={wallet} />
            {wallet.status !== 'verified' && (
              <Notice tone="warning">{t('staff.walletUnverified')}</Notice>
            )}
          </Card>
        </Section>
      ) : null}
    </>
  );
};

const styles = StyleSheet.create({
  cover: { aspectRatio: 3 / 2, borderRadius: radius.lg },
});

export default CampaignCase;
