import { useScrollToTop } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { tidyLine } from '#core/text.js';
import { itemsOf } from '../../api';
import {
  CampaignRow,
  CategoryFilter,
  PagedList,
  Screen,
  SearchField,
  Section,
} from '../../components';
import useDebounced from '../../hooks/useDebounced';
import useOnline from '../../hooks/useOnline';
import useRefreshOnFocus from '../../hooks/useRefreshOnFocus';
import {
  campaignsQuery,
  featuredCampaignsQuery,
} from '../../services/campaignService';
import FeaturedCampaigns from './FeaturedCampaigns';
import Greeting from './Greeting';
import PromiseBanner from './PromiseBanner';

const renderCampaign = ({ item }) => <CampaignRow campaign={item} />;

const HomeScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const list = useRef(null);
  const [search, setSearch] = useState('');
  const [category, setCategory] = useState(null);
  const q = useDebounced(tidyLine(search));
  const campaigns = useInfiniteQuery(campaignsQuery({ category, q }));
  const featured = useInfiniteQuery(featuredCampaignsQuery());
  useRefreshOnFocus(campaigns);
  useRefreshOnFocus(featured);
  useScrollToTop(list);

  const isFiltered = Boolean(q || category);
  const showAll = () => {
    setSearch('');
    setCategory(null);
  };

  const noMatches = {
    icon: 'magnify',
    title: t('home.noMatches.title'),
    message: t('home.noMatches.message'),
    action: {
      label: t('home.noMatches.action'),
      variant: 'secondary',
      onPress: showAll,
    },
  };
  const noCampaigns = {
    icon: 'hand-heart-outline',
    title: t('home.empty.title'),
    message: t(isOnline ? 'home.empty.message' : 'home.empty.offline'),
    action: {
      label: t('home.empty.action'),
      icon: 'plus',
      disabled: !isOnline,
      onPress: () => navigation.navigate('CampaignForm'),
    },
  };

  return (
    <Screen scroll={false} bar={<Greeting />}>
      <PagedList
        ref={list}
        query={campaigns}
        onRefresh={featured.refetch}
        renderItem={renderCampaign}
        initialNumToRender={3}
        empty={isFiltered ? noMatches : noCampaigns}
        header={
          <>
            <SearchField
              label={t('home.search')}
              value={search}
              onChange={setSearch}
            />
            {!q && <PromiseBanner />}
            <CategoryFilter value={category} onChange={setCategory} />
            {!isFiltered && <FeaturedCampaigns campaigns={itemsOf(featured)} />}
            {itemsOf(campaigns).length > 0 && (
              <Section title={t(q ? 'home.results' : 'home.recent')} />
            )}
          </>
        }
      />
    </Screen>
  );
};

export default HomeScreen;
