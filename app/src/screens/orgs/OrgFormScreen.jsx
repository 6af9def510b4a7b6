import { useQuery } from '@tanstack/react-query';
import { useMemo, useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { orgFields } from '#core/fields.js';
import { Loading, Screen, Unloaded } from '../../components';
import { fieldsOf, useRecordDraft } from '../../hooks/useRecordDraft';
import { discardCopies, uploadedPhotos } from '../../media';
import { orgQuery } from '../../services/orgService';
import { useUser } from '../../store/session';
import OrgForm from './OrgForm';

const valuesOf = org => ({
  ...fieldsOf(org, Object.keys(orgFields)),
  logo: uploadedPhotos(
    org.logoKey ? [{ key: org.logoKey, thumbUrl: org.logoUrl }] : [],
  ),
});

const OrgFormScreen = ({ route }) => {
  const { t } = useTranslation();
  const orgId = route.params?.orgId;
  const title = t(orgId ? 'orgs.form.editTitle' : 'orgs.form.newTitle');
  const query = useQuery({ ...orgQuery(orgId), enabled: Boolean(orgId) });
  const org = query.data;
  const region = useUser()?.region;
  const unchanged = useMemo(
    () => (org ? valuesOf(org) : { region, categories: [], logo: [] }),
    [org, region],
  );
  const draft = useRecordDraft(`org:${orgId ?? 'new'}`, unchanged);
  const [formKey, startAfresh] = useReducer(count => count + 1, 0);

  const forgetDraft = async () => {
    await draft.clear();
    discardCopies(draft.changes.logo ?? []);
  };

  if (!draft.isLoaded || (orgId && !org)) {
    return (
      <Screen title={title}>
        {draft.isLoaded ? <Unloaded query={query} /> : <Loading />}
      </Screen>
    );
  }
  return (
    <OrgForm
      key={formKey}
      title={title}
      org={org}
      draft={draft}
      onSaved={forgetDraft}
      onDiscard={() => forgetDraft().finally(startAfresh)}
    />
  );
};

export default OrgFormScreen;
