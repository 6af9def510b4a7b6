import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  Fact,
  IconBadge,
  Row,
  StatusChip,
  Text,
} from '../../components';
import { spacing } from '../../theme';
import { formatAgo, formatDateTime } from '../../utils/dates';

const DeviceCard = ({ device, onSignOut }) => {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap={spacing.md}>
        <IconBadge
          icon="cellphone"
          tone={device.current ? 'success' : 'neutral'}
          size={40}
        />
        <Row wrap spread style={styles.name}>
          <Text variant="subheading">
            {device.name ?? t('profile.devices.unnamed')}
          </Text>
          {device.current && (
            <StatusChip tone="success" label={t('profile.devices.current')} />
          )}
        </Row>
      </Row>
      <View style={styles.facts}>
        <Fact
          label={t('profile.devices.signedIn')}
          value={formatDateTime(device.createdAt)}
        />
        {!device.current && (
          <Fact
            label={t('profile.devices.lastSeen')}
            value={formatAgo(device.lastSeenAt)}
          />
        )}
      </View>
      {!device.current && (
        <Button
          compact
          variant="secondary"
          icon="logout"
          label={t('profile.devices.remove')}
          onPress={() => onSignOut(device)}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  name: { flex: 1 },
  facts: { gap: spacing.xs },
});

export default memo(DeviceCard);
