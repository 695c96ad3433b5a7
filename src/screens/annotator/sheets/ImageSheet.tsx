import CameraIcon from 'lucide-react-native/icons/camera';
import ImagesIcon from 'lucide-react-native/icons/images';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImageSource } from '../../../api/device/ImagePicker';
import { storeImage, type StoredImage } from '../../../store/annotations/annotationImages';
import { isStorageFullError } from '../../../store/storage/freeStorage';
import { ImageFormatError } from '../../../utils/images/ImageFormatError';
import { ActionSheet } from '../../components/ActionSheet';
import { Dialog } from '../../components/Dialog';
import { ProgressDialog } from '../../components/ProgressDialog';
import { useShowToast } from '../../components/ToastProvider';
import { useAppStore } from '../../hooks/useAppStore';
import { useCancelableTask } from '../../hooks/useCancelableTask';

interface ImageSheetProps {
  isOpen: boolean;
  onClose(): void;
  documentId: string;
  onChoose(image: StoredImage, signal: AbortSignal): Promise<void>;
}

/** Gets an image from the photo library or the camera, and stores it with the document. */
export function ImageSheet({ isOpen, onClose, documentId, onChoose }: ImageSheetProps): ReactElement {
  const { t } = useTranslation(['annotator', 'common']);
  const store = useAppStore();
  const { imagePicker, systemActions } = store.services;
  const showToast = useShowToast();
  const task = useCancelableTask();
  const [deniedSource, setDeniedSource] = useState<ImageSource>();

  function showError(error: unknown): void {
    if (error instanceof ImageFormatError) showToast(t('image.unreadable'));
    else showToast(t(isStorageFullError(error) ? 'common:storageFull' : 'image.failed'));
  }

  async function pickImage(source: ImageSource): Promise<void> {
    const result = await imagePicker.pickImage(source);
    if (result.status === 'permissionDenied') setDeniedSource(source);
    if (result.status === 'cameraUnavailable') showToast(t('image.cameraUnavailable'));
    if (result.status !== 'picked') return;
    await task.runTask(
      async ({ signal }) => onChoose(await storeImage(store, documentId, result.bytes, signal), signal),
      showError,
    );
  }

  function openSettings(): void {
    setDeniedSource(undefined);
    systemActions.openAppSettings().catch(() => showToast(t('image.settingsUnavailable')));
  }

  return (
    <>
      <ActionSheet
        isOpen={isOpen}
        onClose={onClose}
        title={t('image.title')}
        actions={[
          { label: t('image.library'), icon: ImagesIcon, onPress: () => pickImage('library').catch(showError) },
          { label: t('image.camera'), icon: CameraIcon, onPress: () => pickImage('camera').catch(showError) },
        ]}
      />
      <ProgressDialog task={task} title={t('image.adding')} />
      <Dialog
        isOpen={deniedSource !== undefined}
        onClose={() => setDeniedSource(undefined)}
        title={t(`image.denied.${deniedSource ?? 'library'}.title`)}
        message={t(`image.denied.${deniedSource ?? 'library'}.message`)}
        actions={[
          { label: t('common:cancel'), variant: 'tonal', onPress: () => setDeniedSource(undefined) },
          { label: t('image.openSettings'), onPress: openSettings },
        ]}
      />
    </>
  );
}
