import { useTranslation } from 'react-i18next';
import { CATEGORIES } from '#core/limits.js';
import { CATEGORY_ICONS } from '../../constants/categories';
import Pills from '../common/Pills';

const CategoryFilter = ({ value, onChange }) => {
  const { t } = useTranslation();
  const options = [
    { value: null, label: t('common.all') },
    ...CATEGORIES.map(category => ({
      value: category,
      label: t(`common.category.${category}`),
      icon: CATEGORY_ICONS[category],
    })),
  ];
  return (
    <Pills
      label={t('common.categories')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
};

export default CategoryFilter;
