import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { foldForSearch } from '#core/text.js';
import { colors, sizes, spacing } from '../../theme';
import Icon from '../common/Icon';
import Sheet from '../common/Sheet';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import PickerBox from './PickerBox';
import SearchField from './SearchField';

const MOST_WITHOUT_SEARCH = 10;

/** A long list can be searched, by each option's label or its `keywords`. */
const SelectField = ({ options, value, onChange, ...props }) => {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const [search, setSearch] = useState('');
  const matches = options.filter(option =>
    foldForSearch(option.keywords ?? option.label).includes(
      foldForSearch(search),
    ),
  );

  const open = () => {
    setSearch('');
    setOpen(true);
  };
  const choose = option => {
    onChange(option.value);
    setOpen(false);
  };

  return (
    <>
      <PickerBox
        text={options.find(option => option.value === value)?.label}
        onPress={open}
        {...props}
      />
      <Sheet
        visible={isOpen}
        onClose={() => setOpen(false)}
        title={props.label}
        pinned={
          options.length > MOST_WITHOUT_SEARCH && (
            <SearchField
              label={t('common.search')}
              value={search}
              onChange={setSearch}
            />
          )
        }
      >
        <View role="radiogroup" aria-label={props.label}>
          {matches.map(option => (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={option.value === value}
              onPress={() => choose(option)}
              style={styles.option}
            >
              <Text variant={option.value === value ? 'bodyStrong' : 'body'}>
                {option.label}
              </Text>
              {option.value === value && <Icon name="check" color="link" />}
            </Touchable>
          ))}
        </View>
        {matches.length === 0 && (
          <Text color="muted" align="center">
            {t('common.noMatches')}
          </Text>
        )}
      </Sheet>
    </>
  );
};

const styles = StyleSheet.create({
  option: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
});

export default SelectField;
