import { useInfiniteQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button, PagedList, Screen } from '../../components';
import useRefreshOnFocus from '../../hooks/useRefreshOnFocus';
import { ownOrgsQuery } from '../../services/orgService';
import OrgCard from './OrgCard';

const renderOrg = ({ item }) => <OrgCard org={item} />;

const MyOrgsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const orgs = useInfiniteQuery(ownOrgsQuery());
  useRefreshOnFocus(orgs);
  return (
    <Screen
      scroll={false}
      title={t('orgs.mine.title')}
      footer={
        <Button
          icon="plus"
          label={t('orgs.form.newTitle')}
          onPress={() => navigation.navigate('OrgForm')}
        />
      }
    >
      <PagedList
        query={orgs}
        renderItem={renderOrg}
        empty={{
          icon: 'office-building-outline',
          title: t('orgs.mine.emptyTitle'),
          message: t('orgs.mine.emptyMessage'),
        }}
      />
    </Screen>
  );
};

export default MyOrgsScreen;
