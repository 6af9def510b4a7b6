import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '#core/money.js';
import {
  Banner,
  Card,
  IconRow,
  Loaded,
  Screen,
  Section,
  StatusChip,
  Text,
} from '../../components';
import useRefreshOnFocus from '../../hooks/useRefreshOnFocus';
import { queueCountsQuery } from '../../services/staffService';
import QUEUES from './queues';

const TYPES = Object.keys(QUEUES);

// What is hidden has had its decision.
const waitingIn = (counts, type) => (type === 'hidden' ? 0 : counts[type]);

const StaffScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const query = useQuery(queueCountsQuery());
  useRefreshOnFocus(query);

  return (
    <Screen title={t('profile.staff')} onRefresh={query.refetch}>
      <Loaded query={query}>
        {counts => (
          <>
            <Banner>
              <Text variant="small" color="white">
                {t('staff.waiting')}
              </Text>
              <Text variant="display" color="white">
                {formatNumber(
                  TYPES.reduce((sum, type) => sum + waitingIn(counts, type), 0),
                )}
              </Text>
            </Banner>
            <Card flush>
              {TYPES.map(type => (
                <IconRow
                  key={type}
                  icon={QUEUES[type].icon}
                  title={t(`staff.queues.${type}.title`)}
                  right={
                    <StatusChip
                      label={formatNumber(counts[type])}
                      tone={waitingIn(counts, type) > 0 ? 'warning' : 'neutral'}
                    />
                  }
                  onPress={() => navigation.navigate('StaffQueue', { type })}
                />
              ))}
            </Card>
            <Section title={t('staff.helping')}>
              <Card flush>
                <IconRow
                  icon="magnify"
                  title={t('staff.payments.title')}
                  subtitle={t('staff.payments.hint')}
                  onPress={() => navigation.navigate('StaffPayments')}
                />
                <IconRow
                  icon="cash-check"
                  title={t('staff.settlement.title')}
                  subtitle={t('staff.settlement.hint')}
                  onPress={() => navigation.navigate('StaffSettlement')}
                />
              </Card>
            </Section>
          </>
        )}
      </Loaded>
    </Screen>
  );
};

export default StaffScreen;
