import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { radius, spacing } from '../../theme';
import { formatDate } from '../../utils/dates';
import Card from '../common/Card';
import Fact from '../common/Fact';
import IconRow from '../common/IconRow';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import CampaignCover from './CampaignCover';

const Story = ({ campaign }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { org, photos, editedAt } = campaign;

  const renderPhoto = ({ item, index }) => (
    <Touchable
      aria-label={t('campaign.photo', {
        number: index + 1,
        total: photos.length,
      })}
      onPress={() => navigation.navigate('Viewer', { photos, index })}
    >
      <CampaignCover
        category={campaign.category}
        uri={item.thumbUrl}
        style={styles.photo}
      />
    </Touchable>
  );

  return (
    <>
      <Card>
        <Text selectable style={styles.story}>
          {campaign.story}
        </Text>
        {photos.length > 1 && (
          <FlatList
            horizontal
            data={photos}
            renderItem={renderPhoto}
            initialNumToRender={3}
            windowSize={2}
            showsHorizontalScrollIndicator={false}
          />
        )}
        {editedAt ? (
          <Text variant="caption" color="muted">
            {t('campaign.edited', { date: formatDate(editedAt) })}
          </Text>
        ) : null}
      </Card>
      {org && (
        <Card flush>
          <IconRow
            icon="check-decagram"
            title={org.name}
            subtitle={t('common.verifiedOrg')}
            onPress={() => navigation.navigate('Org', { orgId: org.id })}
          />
        </Card>
      )}
      <Card>
        <Fact label={t('campaign.beneficiary')} value={campaign.beneficiary} />
        {campaign.ownerName ? (
          <Fact label={t('campaign.organiser')} value={campaign.ownerName} />
        ) : null}
        <Fact
          label={t('campaign.endDate')}
          value={formatDate(campaign.endDate)}
        />
        <Fact label={t('campaign.code')} value={campaign.code} />
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  story: { lineHeight: 24 },
  photo: {
    width: 112,
    height: 88,
    marginRight: spacing.sm,
    borderRadius: radius.md,
  },
});

export default memo(Story);
