import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../components/Dialog';
import { ProgressDialog } from '../components/ProgressDialog';
import type { ConversionTask } from './useConversionTask';

interface ConversionDialogsProps {
  conversion: ConversionTask;
  /** Shown with the progress. */
  title: string;
  message: string | undefined;
}

/** The progress and the failure of a conversion. */
export function ConversionDialogs({ conversion, title, message }: ConversionDialogsProps): ReactElement {
  const { t } = useTranslation(['convert', 'common']);
  const isStorageFull = conversion.failure === 'storageFull';
  return (
    <>
      <ProgressDialog task={conversion.task} title={title} message={message} />
      <Dialog
        isOpen={conversion.failure !== undefined}
        onClose={conversion.dismissFailure}
        title={t(isStorageFull ? 'common:notEnoughStorage' : 'failure.title')}
        message={t(isStorageFull ? 'failure.storageMessage' : 'failure.message')}
        actions={[
          { label: t('common:cancel'), variant: 'tonal', onPress: conversion.dismissFailure },
          { label: t('common:retry'), onPress: conversion.startConversion },
        ]}
      />
    </>
  );
}
