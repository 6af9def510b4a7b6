import { useTranslation } from 'react-i18next';
import { formatPhone } from '#core/phones.js';
import { Avatar, Card, Fact, Row, Section, Text } from '../../components';
import { spacing } from '../../theme';
import { formatDate } from '../../utils/dates';

const Person = ({ title, person: { displayName, phone, createdAt } }) => {
  const { t } = useTranslation();
  return (
    <Section title={title}>
      <Card>
        <Row gap={spacing.md}>
          <Avatar name={displayName} size={36} />
          <Text selectable variant="subheading">
            {displayName ?? t('staff.noName')}
          </Text>
        </Row>
        {phone ? (
          <Fact label={t('common.phone')} value={formatPhone(phone)} />
        ) : null}
        {createdAt ? (
          <Fact label={t('staff.joined')} value={formatDate(createdAt)} />
        ) : null}
      </Card>
    </Section>
  );
};

export default Person;
