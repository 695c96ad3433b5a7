import { useQuery } from '@tanstack/react-query';
import type { ImageProps } from 'react-native';
import type { Document } from '../../store/database/documentRepository';
import { getRecordedThumbnail } from '../../store/thumbnails/ThumbnailStore';
import { useAppStore } from '../hooks/useAppStore';

interface ThumbnailImage {
  aspectRatio: number;
  imageProps: ImageProps;
}

/** Returns undefined while the thumbnail is being made, and for a document that cannot be drawn. */
export function useThumbnail(document: Document): ThumbnailImage | undefined {
  const { thumbnails, services } = useAppStore();
  const { data: thumbnail, refetch } = useQuery({
    ...thumbnails.getQuery(document),
    // A recycled row must not show the thumbnail of its previous document.
    placeholderData: previous => (previous?.documentId === document.id ? previous : getRecordedThumbnail(document)),
  });
  if (thumbnail === undefined) return undefined;
  return {
    aspectRatio: thumbnail.aspectRatio,
    imageProps: {
      testID: 'thumbnail',
      source: { uri: services.fileSystem.getFileUri(thumbnail.path) },
      resizeMode: 'contain',
      fadeDuration: 0,
      accessibilityIgnoresInvertColors: true,
      // The cache was emptied since the query ran.
      onError: () => refetch(),
    },
  };
}
