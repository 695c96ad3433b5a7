import CircleIcon from 'lucide-react-native/icons/circle';
import HighlighterIcon from 'lucide-react-native/icons/highlighter';
import ImageIcon from 'lucide-react-native/icons/image';
import MessageSquareTextIcon from 'lucide-react-native/icons/message-square-text';
import MoveUpRightIcon from 'lucide-react-native/icons/move-up-right';
import PenLineIcon from 'lucide-react-native/icons/pen-line';
import SlashIcon from 'lucide-react-native/icons/slash';
import SquareIcon from 'lucide-react-native/icons/square';
import StampIcon from 'lucide-react-native/icons/stamp';
import type { AnnotationType } from '../../utils/annotations/Annotation';
import type { IconComponent } from '../components/Icon';

export const ANNOTATION_ICONS: Record<AnnotationType, IconComponent> = {
  note: MessageSquareTextIcon,
  highlight: HighlighterIcon,
  ink: PenLineIcon,
  arrow: MoveUpRightIcon,
  oval: CircleIcon,
  rectangle: SquareIcon,
  line: SlashIcon,
  stamp: StampIcon,
  image: ImageIcon,
};
