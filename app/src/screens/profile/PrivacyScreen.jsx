import { useTranslation } from 'react-i18next';
import {
  Card,
  IconBadge,
  Row,
  Screen,
  SupportContact,
  Text,
} from '../../components';
import { spacing } from '../../theme';

const TOPIC_ICONS = {
  held: 'database-outline',
  public: 'earth',
  private: 'lock-outline',
  shared: 'swap-horizontal',
  phone: 'cellphone',
  rights: 'scale-balance',
};

const PrivacyScreen = () => {
  const { t } = useTranslation();
  return (
    <Screen title={t('profile.privacy.title')}>
      <Text color="muted">{t('profile.privacy.intro')}</Text>
      {Object.entries(TOPIC_ICONS).map(([topic, icon]) => (
        <Card key={topic}>
          <Row gap={spacing.md}>
            <IconBadge icon={icon} size={36} />
            <Text role="heading" variant="heading">
              {t(`profile.privacy.${topic}.title`)}
            </Text>
          </Row>
          <Text>{t(`profile.privacy.${topic}.text`)}</Text>
        </Card>
      ))}
      <SupportContact />
    </Screen>
  );
};

export default PrivacyScreen;
