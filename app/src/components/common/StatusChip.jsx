import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { fonts, radius, spacing, tones } from '../../theme';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

const STATUS_TONES = {
  active: 'success',
  succeeded: 'success',
  paid: 'success',
  approved: 'success',
  pending: 'warning',
  pending_review: 'warning',
  initiated: 'warning',
  requested: 'warning',
  processing: 'warning',
  paused: 'warning',
  failed: 'danger',
  rejected: 'danger',
  hidden: 'danger',
};

const StatusChip = ({
  kind,
  status,
  label,
  tone = STATUS_TONES[status] ?? 'neutral',
  icon,
}) => {
  const { t } = useTranslation();
  const { tint, ink } = tones[tone];
  return (
    <View style={styles.hug}>
      <Row gap={spacing.xs} style={[styles.chip, { backgroundColor: tint }]}>
        {icon ? <Icon name={icon} size={14} color={ink} /> : null}
        <Text variant="caption" color={ink} style={styles.label}>
          {label ?? t(`common.status.${kind}.${status}`)}
        </Text>
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  hug: { flexDirection: 'row', maxWidth: '100%' },
  chip: {
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  label: { fontFamily: fonts.semiBold },
});

export default StatusChip;
