import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Avatar,
  Card,
  Icon,
  RegionAndDonors,
  Row,
  Text,
} from '../../components';
import { spacing } from '../../theme';
import { OrgChip } from './OrgStanding';

const OrgCard = ({ org }) => {
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('Org', { orgId: org.id })}>
      <Row gap={spacing.md}>
        <Avatar name={org.name} uri={org.logoUrl} size={52} />
        <View style={styles.words}>
          <Text variant="subheading" numberOfLines={2}>
            {org.name}
          </Text>
          <RegionAndDonors region={org.region} donorCount={org.donorCount} />
        </View>
        <Icon name="chevron-right" />
      </Row>
      <Text variant="small" color="muted" numberOfLines={2}>
        {org.mission}
      </Text>
      <OrgChip org={org} />
    </Card>
  );
};

const styles = StyleSheet.create({ words: { flex: 1, gap: spacing.xs } });

export default memo(OrgCard);
