import { useTranslation } from 'react-i18next';
import { NETWORK_IDS, NETWORKS } from '#core/networks.js';
import RadioCards from './RadioCards';

const OPTIONS = NETWORK_IDS.map(id => ({
  value: id,
  label: NETWORKS[id].name,
}));

const NetworkField = props => {
  const { t } = useTranslation();
  return (
    <RadioCards
      label={t('common.network')}
      options={OPTIONS}
      columns={2}
      {...props}
    />
  );
};

export default NetworkField;
