import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { UploadJob } from '../../store/database/uploadJobRepository';
import { Card } from '../components/Card';
import { SectionLabel } from '../components/SectionLabel';
import { UploadJobRow } from './UploadJobRow';
import type { SignIn } from './useSignIn';

/** Lists `jobs` in one section for each provider, with the newest first. */
export function UploadJobList({ jobs, signIn }: { jobs: readonly UploadJob[]; signIn: SignIn }): ReactElement[] {
  const { t } = useTranslation('upload');
  const sortedJobs = [...jobs].reverse();
  return [...new Set(sortedJobs.map(job => job.provider))].map(provider => (
    <Fragment key={provider}>
      <SectionLabel>{t('uploadsTo', { provider: t(`providers.${provider}`) })}</SectionLabel>
      <Card>
        {sortedJobs
          .filter(job => job.provider === provider)
          .map(job => (
            <UploadJobRow key={job.id} job={job} onReconnect={() => signIn.startSignIn(provider)} />
          ))}
      </Card>
    </Fragment>
  ));
}
