import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AboutOrg, Avatar, Card, Row, Text, Touchable } from '../../components';
import { spacing } from '../../theme';
import Person from './Person';

const OrgCase = ({ item: org }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const logo = <Avatar name={org.name} uri={org.logoUrl} size={64} />;
  const openLogo = () =>
    navigation.navigate('Viewer', {
      photos: [{ key: org.logoKey, url: org.logoUrl }],
      index: 0,
    });

  return (
    <>
      <Card>
        <Row gap={spacing.md}>
          {org.logoUrl ? (
            <Touchable aria-label={t('staff.logo')} onPress={openLogo}>
              {logo}
            </Touchable>
          ) : (
            logo
          )}
          <Text selectable variant="heading">
            {org.name}
          </Text>
        </Row>
      </Card>
      <AboutOrg org={org} />
      <Person title={t('staff.manager')} person={org.owner} />
    </>
  );
};

export default OrgCase;
