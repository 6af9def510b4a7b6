import { useTranslation } from 'react-i18next';
import { regionName } from '#core/regions.js';
import { CATEGORY_ICONS } from '../../constants/categories';
import Card from '../common/Card';
import Fact from '../common/Fact';
import Row from '../common/Row';
import Section from '../common/Section';
import StatusChip from '../common/StatusChip';
import Text from '../common/Text';

const AboutOrg = ({ org }) => {
  const { t, i18n } = useTranslation();
  return (
    <Section title={t('orgs.mission')}>
      <Card>
        <Text selectable>{org.mission}</Text>
        <Row wrap>
          {org.categories.map(category => (
            <StatusChip
              key={category}
              icon={CATEGORY_ICONS[category]}
              label={t(`common.category.${category}`)}
            />
          ))}
        </Row>
        <Fact
          label={t('common.region')}
          value={regionName(org.region, i18n.language)}
        />
        <Fact label={t('orgs.registrationNo')} value={org.registrationNo} />
      </Card>
    </Section>
  );
};

export default AboutOrg;
