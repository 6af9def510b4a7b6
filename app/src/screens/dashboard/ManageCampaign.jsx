import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  ConfirmSheet,
  IconRow,
  Section,
  showToast,
} from '../../components';
import { moveCampaign } from '../../services/fundraisingService';

const MOVE_ICONS = {
  pause: 'pause',
  resume: 'play-outline',
  close: 'flag-checkered',
};

const movesOf = ({ status, held, hidden }) => {
  if (held || hidden) return ['close'];
  return [status === 'active' ? 'pause' : 'resume', 'close'];
};

/** For a campaign that is active or paused. */
const ManageCampaign = ({ campaign }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [asked, ask] = useState(null);

  const makeMove = async () => {
    await moveCampaign(campaign.id, asked);
    showToast(t(`dashboard.moves.${asked}.done`));
  };

  return (
    <Section title={t('dashboard.manage')}>
      <Card flush>
        <IconRow
          icon="pencil-outline"
          title={t('dashboard.edit')}
          onPress={() =>
            navigation.navigate('CampaignForm', { campaignId: campaign.id })
          }
        />
        {movesOf(campaign).map(move => (
          <IconRow
            key={move}
            icon={MOVE_ICONS[move]}
            danger={move === 'close'}
            title={t(`dashboard.moves.${move}.action`)}
            onPress={() => ask(move)}
          />
        ))}
      </Card>
      {asked && (
        <ConfirmSheet
          visible
          danger={asked === 'close'}
          title={t(`dashboard.moves.${asked}.title`)}
          message={t(`dashboard.moves.${asked}.message`)}
          confirmLabel={t(`dashboard.moves.${asked}.confirm`)}
          onConfirm={makeMove}
          onClose={() => ask(null)}
        />
      )}
    </Section>
  );
};

export default ManageCampaign;
