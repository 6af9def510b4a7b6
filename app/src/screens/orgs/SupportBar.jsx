import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Text } from '../../components';
import useOnline from '../../hooks/useOnline';

const SupportBar = ({ org: { generalCampaign }, isManager }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useOnline();

  const explain = () => {
    if (!generalCampaign)
      return t(isManager ? 'orgs.support.chooseOne' : 'orgs.support.none');
    return isOnline
      ? t('orgs.support.goesTo', { title: generalCampaign.title })
      : t('orgs.support.offline');
  };

  return (
    <>
      <Text
        variant="small"
        color="muted"
        align="center"
        numberOfLines={generalCampaign ? 2 : undefined}
      >
        {explain()}
      </Text>
      <Button
        variant="money"
        icon="heart"
        label={t('orgs.support.action')}
        disabled={!generalCampaign || !isOnline}
        onPress={() =>
          navigation.navigate('Donate', { campaignId: generalCampaign.id })
        }
      />
    </>
  );
};

export default SupportBar;
