import { useTranslation } from 'react-i18next';
import { formatPhone } from '#core/phones.js';
import { Card, Fact, Section } from '../../components';
import { formatDate } from '../../utils/dates';

const Person = ({ title, person: { displayName, phone, createdAt } }) => {
  const { t } = useTranslation();
  return (
    <Section title={title}>
      <Card>
        <Fact
          label={t('staff.name')}
          value={displayName ?? t('staff.noName')}
        />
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
