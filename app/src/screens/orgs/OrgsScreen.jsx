import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { tidyLine } from '#core/text.js';
import {
  CategoryFilter,
  PagedList,
  Screen,
  SearchField,
} from '../../components';
import useDebounced from '../../hooks/useDebounced';
import useRefreshOnFocus from '../../hooks/useRefreshOnFocus';
import { orgsQuery } from '../../services/orgService';
import OrgCard from './OrgCard';

const NO_FILTER = { search: '', category: null };

const renderOrg = ({ item }) => <OrgCard org={item} />;

const OrgsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(NO_FILTER);
  const q = useDebounced(tidyLine(filter.search));
  const orgs = useInfiniteQuery(orgsQuery({ category: filter.category, q }));
  useRefreshOnFocus(orgs);

  const emptyState = (name, icon, onPress) => ({
    icon,
    title: t(`orgs.${name}.title`),
    message: t(`orgs.${name}.message`),
    action: { label: t(`orgs.${name}.action`), variant: 'secondary', onPress },
  });

  return (
    <Screen scroll={false} title={t('common.tabs.Orgs')}>
      <PagedList
        query={orgs}
        renderItem={renderOrg}
        header={
          <>
            <SearchField
              label={t('orgs.search')}
              value={filter.search}
              onChange={search => setFilter({ ...filter, search })}
            />
            <CategoryFilter
              value={filter.category}
              onChange={category => setFilter({ ...filter, category })}
            />
          </>
        }
        empty={
          q || filter.category
            ? emptyState('noMatches', 'magnify', () => setFilter(NO_FILTER))
            : emptyState('empty', 'office-building-outline', () =>
                navigation.navigate('OrgForm'),
              )
        }
      />
    </Screen>
  );
};

export default OrgsScreen;
