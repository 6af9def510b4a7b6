import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LIMITS } from '#core/limits.js';
import {
  CategoryField,
  PickerBox,
  RegionField,
  TextField,
} from '../../components';
import OrgLinkField from './OrgLinkField';

const CauseStep = ({ form, isLocked }) => {
  const { t } = useTranslation();
  const { category, title } = form.values;
  return (
    <>
      {isLocked ? (
        <>
          <PickerBox
            disabled
            label={t('campaignForm.category')}
            text={t(`common.category.${category}`)}
          />
          <PickerBox disabled label={t('campaignForm.title')} text={title} />
        </>
      ) : (
        <>
          <CategoryField
            label={t('campaignForm.category')}
            {...form.field('category')}
          />
          <TextField
            multiline
            submitBehavior="blurAndSubmit"
            enterKeyHint="done"
            style={styles.title}
            label={t('campaignForm.title')}
            hint={t('campaignForm.titleHint')}
            max={LIMITS.title.max}
            {...form.field('title')}
          />
        </>
      )}
      <RegionField {...form.field('region')} />
      <OrgLinkField disabled={isLocked} {...form.field('orgId')} />
    </>
  );
};

const styles = StyleSheet.create({ title: { minHeight: 92 } });

export default CauseStep;
