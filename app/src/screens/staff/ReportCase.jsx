import { useTranslation } from 'react-i18next';
import { Notice, PostedUpdate } from '../../components';
import CampaignCase from './CampaignCase';
import CampaignLink from './CampaignLink';
import OrgCase from './OrgCase';
import Person from './Person';

/** A report, or what staff hid because of one: the reason, over the thing itself. */
const ReportCase = ({
  item: { targetType, target, reason, reporter, openReportCount },
}) => {
  const { t } = useTranslation();
  return (
    <>
      <Notice
        tone="danger"
        icon={reporter ? 'flag-outline' : 'eye-off-outline'}
        title={
          reporter
            ? t(`staff.reported.${targetType}`)
            : t('staff.hiddenBecause')
        }
      >
        {reason}
      </Notice>
      {openReportCount > 1 && (
        <Notice tone="warning">
          {t('staff.openReports', { number: openReportCount })}
        </Notice>
      )}
      {targetType !== 'org' && (
        <CampaignLink
          campaign={target.campaign ?? { id: target.id, code: target.code }}
          tab="updates"
        />
      )}
      {targetType === 'org' && <OrgCase item={target} />}
      {targetType === 'campaign' && <CampaignCase item={target} />}
      {targetType === 'update' && <PostedUpdate update={target} />}
      {reporter && <Person title={t('staff.reporter')} person={reporter} />}
    </>
  );
};

export default ReportCase;
