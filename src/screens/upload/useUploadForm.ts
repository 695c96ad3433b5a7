import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { CloudProviderId } from '../../api/cloud/CloudProvider';
import { splitRemotePath } from '../../api/cloud/remotePaths';
import type { CloudAccount } from '../../store/database/cloudAccountRepository';
import { isStorageFullError } from '../../store/storage/freeStorage';
import { chooseUploadAccount, UPLOAD_PROVIDER_PREFERENCE } from '../../store/upload/cloudAccounts';
import { parseRemoteFolder, REMOTE_FOLDER_PREFERENCE, type RemoteFolderResult } from '../../store/upload/remoteFolder';
import { addUploadJob, type UploadDestination, type UploadSource } from '../../store/upload/uploadJobs';
import { useShowToast } from '../components/ToastProvider';
import { useAppStore } from '../hooks/useAppStore';
import { useCancelableTask } from '../hooks/useCancelableTask';
import { usePreference } from '../hooks/usePreference';
import { useUploadJobs } from './useUploadState';

export interface UploadForm {
  account: CloudAccount | undefined;
  selectProvider(provider: CloudProviderId): void;
  folderText: string;
  setFolderText(text: string): void;
  folderProblem: RemoteFolderResult['problem'];
  /** This form has already queued the file for the chosen account and folder. */
  isSubmitted: boolean;
  /** Undefined while the form is incomplete. */
  submitForm: (() => void) | undefined;
}

export function useUploadForm(source: UploadSource, accounts: readonly CloudAccount[]): UploadForm {
  const { t } = useTranslation('upload');
  const store = useAppStore();
  const showToast = useShowToast();
  const { runTask } = useCancelableTask();
  const [preferredProvider, selectProvider] = usePreference(UPLOAD_PROVIDER_PREFERENCE);
  const [lastFolderPath, setLastFolderPath] = usePreference(REMOTE_FOLDER_PREFERENCE);
  const [folderText, setFolderText] = useState(lastFolderPath);
  const [submittedJobIds, setSubmittedJobIds] = useState<string[]>([]);

  const account = chooseUploadAccount(accounts, preferredProvider);
  const { path: folderPath, problem: folderProblem } = parseRemoteFolder(folderText);
  const isSubmitted = useUploadJobs()
    .filter(job => submittedJobIds.includes(job.id))
    .some(job => job.accountId === account?.id && splitRemotePath(job.remotePath).folderPath === folderPath);

  function queueUpload(destination: UploadDestination): void {
    Keyboard.dismiss();
    runTask(
      async () => {
        const jobId = await addUploadJob(store, source, destination);
        setSubmittedJobIds(jobIds => [...jobIds, jobId]);
        setLastFolderPath(destination.folderPath);
      },
      error => showToast(t(isStorageFullError(error) ? 'changeFailed' : 'notQueued')),
    );
  }

  const submitForm = account && folderPath ? () => queueUpload({ accountId: account.id, folderPath }) : undefined;
  return { account, selectProvider, folderText, setFolderText, folderProblem, isSubmitted, submitForm };
}
