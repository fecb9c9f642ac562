import type { LucideIcon } from 'lucide-react-native';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { Severity } from '../../domain/combinations/interactions';
import type { Tone } from '../../ui/theme/tones';

export const SEVERITY_STYLES: Record<Severity, { label: string; icon: LucideIcon; tone: Tone }> = {
  dangerous: { label: 'Dangerous', icon: OctagonAlert, tone: 'danger' },
  unsafe: { label: 'Unsafe', icon: TriangleAlert, tone: 'warning' },
  uncertain: { label: 'Uncertain', icon: CircleQuestionMark, tone: 'neutral' },
};
