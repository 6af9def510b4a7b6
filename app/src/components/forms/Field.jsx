import { useContext, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRefusedFormCount } from '../../store/refusedForms';
import { spacing } from '../../theme';
import Row from '../common/Row';
import { RevealContext } from '../common/ScrollingBody';
import Text from '../common/Text';

const Field = ({ label, optional, error, hint, counter, style, children }) => {
  const { t } = useTranslation();
  const frame = useRef(null);
  const reveal = useContext(RevealContext);
  const refusals = useRefusedFormCount();
  const refusalsSeen = useRef(refusals);
  useEffect(() => {
    if (error && refusals !== refusalsSeen.current) reveal?.(frame.current);
    refusalsSeen.current = refusals;
  }, [error, refusals, reveal]);

  return (
    <View ref={frame} style={[styles.field, style]}>
      {label ? (
        <Row spread>
          <Text variant="label">{label}</Text>
          {optional ? (
            <Text variant="caption" color="muted" style={styles.aside}>
              {t('common.optional')}
            </Text>
          ) : null}
        </Row>
      ) : null}
      {children}
      {error || hint || counter ? (
        <View style={styles.below}>
          <View aria-live="polite" style={styles.message}>
            <Text
              role={error ? 'alert' : undefined}
              variant="small"
              color={error ? 'danger' : 'muted'}
            >
              {error || hint}
            </Text>
          </View>
          {counter ? (
            <Text variant="small" color="muted" style={styles.aside}>
              {counter}
            </Text>
          ) : null}
        </View>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: 6 },
  below: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  message: { flexShrink: 1 },
  aside: { flexShrink: 0 },
});

export default Field;
