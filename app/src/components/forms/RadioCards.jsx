import { StyleSheet, View } from 'react-native';
import { spacing, tones } from '../../theme';
import Icon from '../common/Icon';
import IconBadge from '../common/IconBadge';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import boxStyles from './boxStyles';
import Field from './Field';

const RadioCards = ({
  label,
  options,
  value,
  onChange,
  columns = 1,
  error,
  hint,
  optional,
  disabled,
}) => (
  <Field label={label} error={error} hint={hint} optional={optional}>
    <View role="radiogroup" aria-label={label} style={styles.cards}>
      {options.map(option => {
        const isChosen = option.value === value;
        const isDisabled = disabled || option.disabled;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isChosen}
            disabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={[
              boxStyles.box,
              styles.card,
              { flexBasis: `${80 / columns}%` },
              isChosen && [boxStyles.active, styles.chosen],
              isDisabled && boxStyles.disabled,
            ]}
          >
            {option.icon ? <IconBadge icon={option.icon} size={36} /> : null}
            <View style={styles.words}>
              <Text variant={columns > 1 ? 'label' : 'subheading'}>
                {option.label}
              </Text>
              {option.subtitle ? (
                <Text variant="small" color="muted">
                  {option.subtitle}
                </Text>
              ) : null}
            </View>
            <Icon
              name={isChosen ? 'radiobox-marked' : 'radiobox-blank'}
              color={isChosen ? 'link' : 'muted'}
            />
          </Touchable>
        );
      })}
    </View>
  </Field>
);

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  card: {
    flexGrow: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  chosen: { backgroundColor: tones.info.tint },
  words: { flex: 1 },
});

export default RadioCards;
