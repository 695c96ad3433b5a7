import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { memo, type ReactElement, type ReactNode } from 'react';
import { G, Image } from 'react-native-svg';
import { getImageUri } from '../../../store/annotations/annotationImages';
import { getArtworkQuery } from '../../../store/annotations/artworkQueries';
import { isDrawingType, type AnnotationDraft } from '../../../utils/annotations/Annotation';
import { buildAppearance } from '../../../utils/annotations/appearance';
import { useAppStore } from '../../hooks/useAppStore';
import { SvgItems } from './SvgItems';

interface AnnotationShapeProps {
  documentId: string;
  annotation: AnnotationDraft;
  /** A hidden image stays mounted, so that it does not have to load again. */
  isHidden?: boolean;
}

function ArtworkShape({ annotation }: Pick<AnnotationShapeProps, 'annotation'>): ReactElement {
  const { data: artwork } = useQuery({
    ...getArtworkQuery(useAppStore(), annotation),
    placeholderData: keepPreviousData,
  });
  return <SvgItems items={buildAppearance(annotation, artwork)} />;
}

/** One annotation as SVG elements in page coordinates. */
export const AnnotationShape = memo(function AnnotationShape(props: AnnotationShapeProps): ReactElement {
  const { documentId, annotation, isHidden } = props;
  const { type, rect, opacity, imagePath } = annotation;
  const store = useAppStore();

  function renderAppearance(): ReactNode {
    if (isHidden && imagePath === null) return null;
    if (isDrawingType(type)) return <SvgItems items={buildAppearance(annotation)} />;
    if (imagePath === null) return <ArtworkShape annotation={annotation} />;
    // An image only fills its rectangle, and a URI keeps its bytes out of JavaScript.
    const uri = getImageUri(store, documentId, imagePath);
    return <Image {...rect} href={{ uri }} opacity={isHidden ? 0 : opacity} preserveAspectRatio="none" />;
  }

  return <G testID={`annotation-${type}`}>{renderAppearance()}</G>;
});
