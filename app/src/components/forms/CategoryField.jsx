import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CATEGORIES } from '#core/limits.js';
import { colors, radius, spacing, tones } from '../../theme';
import Icon from '../common/Icon';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import CampaignCover from '../shared/CampaignCover';
import Field from './Field';

const THREE_COLUMNS_FROM = 320;
const GAP_PERCENT = 2;

const toggled = (list, item) =>
  list.includes(item) ? list.filter(other => other !== item) : [...list, item];

/** One category, or with `multiple` a list of them. */
const CategoryField = ({ label, value, onChange, multiple, error, hint }) => {
  const { t } = useTranslation();
  const screen = useWindowDimensions();
  const columns = screen.width / screen.fontScale >= THREE_COLUMNS_FROM ? 3 : 2;
  const width = `${100 / columns - GAP_PERCENT}%`;
  return (
    <Field label={label} error={error} hint={hint}>
      <View
        role={multiple ? 'group' : 'radiogroup'}
        aria-label={label}
        style={styles.tiles}
      >
        {CATEGORIES.map(category => {
          const isChosen = multiple
            ? value.includes(category)
            : value === category;
          return (
            <Touchable
              key={category}
              role={multiple ? 'checkbox' : 'radio'}
              aria-checked={isChosen}
              onPress={() =>
                onChange(multiple ? toggled(value, category) : category)
              }
              style={[styles.tile, { width }, isChosen && styles.chosen]}
            >
              <CampaignCover category={category} style={styles.art} />
              <Text variant="label" align="center">
                {t(`common.category.${category}`)}
              </Text>
              {isChosen && (
                <View style={styles.tick}>
                  <Icon name="check-bold" size={14} color="white" />
                </View>
              )}
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    gap: 6,
    padding: spacing.xs,
    paddingBottom: spacing.sm,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radius.md,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.link, backgroundColor: tones.info.tint },
  art: { height: 56, borderRadius: radius.sm },
  tick: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.link,
  },
});

export default CategoryField;
