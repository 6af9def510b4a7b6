import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatTzs } from '#core/money.js';
import { regionName } from '#core/regions.js';
import {
  Button,
  CampaignCover,
  Card,
  Destination,
  Fact,
  Notice,
  Row,
  Text,
} from '../../components';
import { previewUri } from '../../media';
import { useLinkableOrgs } from '../../services/orgService';
import { useWallets } from '../../services/walletService';
import { radius, spacing } from '../../theme';
import { formatDate } from '../../utils/dates';

const Summary = ({ step, onEdit, children }) => {
  const { t } = useTranslation();
  const name = t(`campaignForm.steps.${step}.name`);
  return (
    <Card>
      <Row spread>
        <Text role="heading" variant="label" color="muted">
          {name}
        </Text>
        <Button
          compact
          variant="quiet"
          label={t('common.edit')}
          aria-label={`${t('common.edit')}: ${name}`}
          onPress={() => onEdit(step)}
          style={styles.edit}
        />
      </Row>
      {children}
    </Card>
  );
};

const ReviewStep = ({ form: { values, clean }, isLocked, onEdit }) => {
  const { t, i18n } = useTranslation();
  const org = useLinkableOrgs().find(({ id }) => id === values.orgId);
  const wallet = useWallets().data?.find(
    ({ id }) => id === values.payoutWalletId,
  );

  return (
    <>
      <Summary step="cause" onEdit={onEdit}>
        <Text variant="heading">{values.title}</Text>
        <Fact
          label={t('campaignForm.category')}
          value={t(`common.category.${values.category}`)}
        />
        <Fact
          label={t('common.region')}
          value={regionName(values.region, i18n.language)}
        />
        {org && <Fact label={t('campaignForm.org')} value={org.name} />}
      </Summary>
      <Summary step="story" onEdit={onEdit}>
        <Fact
          label={t('campaignForm.beneficiary')}
          value={values.beneficiary}
        />
        <Text variant="small" numberOfLines={5}>
          {values.story}
        </Text>
        {values.photos.length > 0 && (
          <Row
            wrap
            accessible
            role="img"
            aria-label={`${t('campaignForm.photos')}: ${values.photos.length}`}
          >
            {values.photos.map((photo, index) => (
              <CampaignCover
                key={index}
                uri={previewUri(photo)}
                style={styles.photo}
              />
            ))}
          </Row>
        )}
      </Summary>
      <Summary step="goal" onEdit={onEdit}>
        <Fact
          label={t('campaignForm.goal')}
          value={clean.goalTzs ? formatTzs(clean.goalTzs) : values.goalTzs}
        />
        <Fact
          label={t('campaignForm.endDate')}
          value={formatDate(values.endDate)}
        />
        {wallet && <Destination wallet={wallet} />}
      </Summary>
      <Notice icon="lock-outline">
        {t(isLocked ? 'campaignForm.locked' : 'campaignForm.willLock')}
      </Notice>
    </>
  );
};

const styles = StyleSheet.create({
  edit: { margin: -spacing.md },
  photo: { width: 56, height: 56, borderRadius: radius.sm },
});

export default ReviewStep;
