import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { spacing } from '../../theme';
import Icon from '../common/Icon';
import Row from '../common/Row';
import Text from '../common/Text';

const OrgBadge = ({ org }) => {
  const { t } = useTranslation();
  if (!org) return null;
  return (
    <Row gap={spacing.xs}>
      {org.verified ? (
        <View role="img" aria-label={t('common.verifiedOrg')}>
          <Icon name="check-decagram" size={15} color="link" />
        </View>
      ) : (
        <Icon name="office-building-outline" size={15} />
      )}
      <Text
        variant="caption"
        color={org.verified ? 'link' : 'muted'}
        numberOfLines={1}
      >
        {org.name}
      </Text>
    </Row>
  );
};

export default OrgBadge;
