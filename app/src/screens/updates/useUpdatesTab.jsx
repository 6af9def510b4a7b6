import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { wasApproved } from '#core/campaigns.js';
import { updatesQuery } from '../../services/updateService';
import TimelineItem from './TimelineItem';

const useUpdatesTab = ({ id: campaignId, status, viewer }, isOpen) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canPost = viewer?.isOwner && wasApproved(status);

  return {
    query: useInfiniteQuery({ ...updatesQuery(campaignId), enabled: isOpen }),
    gap: 0,
    renderItem: ({ item, index }) => (
      <TimelineItem
        update={item}
        isNewest={index === 0}
        canReport={!viewer?.isOwner}
      />
    ),
    empty: {
      icon: 'bullhorn-outline',
      title: t('updates.empty.title'),
      message: canPost ? t('updates.empty.owner') : t('updates.empty.message'),
      action: canPost && {
        label: t('updates.empty.post'),
        onPress: () => navigation.navigate('PostUpdate', { campaignId }),
      },
    },
  };
};

export default useUpdatesTab;
