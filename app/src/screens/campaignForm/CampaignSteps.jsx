import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { wasApproved } from '#core/campaigns.js';
import {
  Button,
  RestoredDraft,
  Screen,
  showToast,
  StandingNotice,
  SubmitBar,
  Text,
} from '../../components';
import CauseStep from './CauseStep';
import GoalStep from './GoalStep';
import ReviewStep from './ReviewStep';
import StepBar from './StepBar';
import StoryStep from './StoryStep';
import useCampaignForm from './useCampaignForm';
import useSteps, { STEP_FIELDS, STEPS } from './useSteps';

const STEP_PARTS = {
  cause: CauseStep,
  story: StoryStep,
  goal: GoalStep,
  review: ReviewStep,
};

const stepRefusedBy = error =>
  STEPS.find(step => STEP_FIELDS[step].some(name => error.fields?.[name]));

const CampaignSteps = ({ campaign, draft, onSaved, onDiscard }) => {
  const { t } = useTranslation();
  const { form, uploads, goesToReview, save } = useCampaignForm(
    campaign,
    draft,
  );
  const { step, number, previous, next, goTo, scrollRef } = useSteps({
    isEdit: Boolean(campaign),
  });
  // A form opened from an NGO's profile begins with that NGO chosen.
  const [wasRestored] = useState(
    Object.keys(draft.changes).some(name => name !== 'orgId'),
  );
  const Step = STEP_PARTS[step];
  const goBack = previous && (() => goTo(previous));
  const goOn = () => form.validate(STEP_FIELDS[step]) && goTo(next);

  const send = form.submit(async clean => {
    await save(clean).catch(error => {
      if (stepRefusedBy(error)) goTo(stepRefusedBy(error));
      throw error;
    });
    showToast(t(goesToReview ? 'campaignForm.sent' : 'campaignForm.saved'));
    await onSaved();
  });
  const finish = () => {
    const unfinished = STEPS.find(name => !form.validate(STEP_FIELDS[name]));
    return unfinished ? goTo(unfinished) : send();
  };

  return (
    <Screen
      title={t('campaignForm.editTitle')}
      bar={campaign ? undefined : <StepBar number={number} onBack={goBack} />}
      onBack={goBack}
      scrollRef={scrollRef}
      footer={
        next ? (
          <Button label={t('common.next')} onPress={goOn} />
        ) : (
          <SubmitBar
            form={form}
            uploads={uploads}
            goesToReview={goesToReview}
            onPress={finish}
          />
        )
      }
    >
      {wasRestored && !previous && <RestoredDraft onDiscard={onDiscard} />}
      {campaign?.status === 'rejected' && (
        <StandingNotice campaign={campaign} />
      )}
      <Text role="heading" variant="title">
        {t(`campaignForm.steps.${step}.heading`)}
      </Text>
      <Step
        form={form}
        isLocked={wasApproved(campaign?.status)}
        onEdit={goTo}
      />
    </Screen>
  );
};

export default CampaignSteps;
