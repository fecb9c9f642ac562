import type { LucideIcon } from 'lucide-react-native';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { Severity } from '../../domain/combinations/rules';
import type { Tone } from '../../ui/theme/tones';

export const SEVERITY_STYLES: Record<Severity, { icon: LucideIcon; tone: Tone }> = {
  dangerous: { icon: OctagonAlert, tone: 'danger' },
  unsafe: { icon: TriangleAlert, tone: 'warning' },
  uncertain: { icon: CircleQuestionMark, tone: 'neutral' },
};
