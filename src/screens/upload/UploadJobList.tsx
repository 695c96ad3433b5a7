import type { ReactElement } from 'react';
import type { UploadJob } from '../../store/database/uploadJobRepository';
import { Card } from '../components/Card';
import { UploadJobRow } from './UploadJobRow';
import type { SignIn } from './useSignIn';

/** Lists `jobs` with the newest first. */
export function UploadJobList({ jobs, signIn }: { jobs: readonly UploadJob[]; signIn: SignIn }): ReactElement {
  const hasSeveralProviders = jobs.some(job => job.provider !== jobs[0].provider);
  return (
    <Card>
      {[...jobs].reverse().map(job => (
        <UploadJobRow
          key={job.id}
          job={job}
          showsProvider={hasSeveralProviders}
          onReconnect={() => signIn.startSignIn(job.provider)}
        />
      ))}
    </Card>
  );
}
