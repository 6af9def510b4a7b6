import { useTranslation } from 'react-i18next';
import { regionName } from '#core/regions.js';
import Text from '../common/Text';

/** A card's line under the name. It does not advertise that nobody has given yet. */
const RegionAndDonors = ({ region, donorCount }) => {
  const { t, i18n } = useTranslation();
  return (
    <Text variant="caption" color="muted">
      {regionName(region, i18n.language)}
      {donorCount > 0 && ` · ${t('common.donors', { count: donorCount })}`}
    </Text>
  );
};

export default RegionAndDonors;
