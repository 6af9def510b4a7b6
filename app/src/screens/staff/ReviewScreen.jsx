import { useTranslation } from 'react-i18next';
import { Notice, Screen } from '../../components';
import { useUser } from '../../store/session';
import Decisions from './Decisions';
import QUEUES from './queues';

/** The item is the one that was opened, so what is decided on is what was read. */
const ReviewScreen = ({ route, navigation }) => {
  const { t } = useTranslation();
  const { type, item } = route.params;
  const { Case, ownerOf } = QUEUES[type];
  const isOwn = useUser()?.id === ownerOf(item);

  return (
    <Screen
      title={t(`staff.queues.${type}.one`)}
      footer={
        isOwn ? (
          <Notice icon="account-lock-outline">{t('staff.own')}</Notice>
        ) : (
          <Decisions type={type} item={item} onDecided={navigation.goBack} />
        )
      }
    >
      <Case item={item} />
    </Screen>
  );
};

export default ReviewScreen;
