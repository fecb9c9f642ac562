import type { LucideIcon } from 'lucide-react-native';
import Brain from 'lucide-react-native/icons/brain';
import Cloud from 'lucide-react-native/icons/cloud';
import Droplet from 'lucide-react-native/icons/droplet';
import Heart from 'lucide-react-native/icons/heart';
import Leaf from 'lucide-react-native/icons/leaf';
import Moon from 'lucide-react-native/icons/moon';
import Pill from 'lucide-react-native/icons/pill';
import Shapes from 'lucide-react-native/icons/shapes';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sprout from 'lucide-react-native/icons/sprout';
import Tornado from 'lucide-react-native/icons/tornado';
import Zap from 'lucide-react-native/icons/zap';
import type { SubstanceColor } from '../../../domain/schemas/substancePreference';
import type { LibraryClass } from '../../../domain/substances/libraryClasses';

interface ClassStyle {
  title: string;
  examples: string;
  icon: LucideIcon;
  color: SubstanceColor;
}

export const CLASS_STYLES: Record<LibraryClass, ClassStyle> = {
  Medicine: { title: 'Medicines', examples: 'Sertraline, ibuprofen', icon: Pill, color: 'blue' },
  Depressant: { title: 'Depressants', examples: 'Alcohol, diazepam', icon: Moon, color: 'indigo' },
  Stimulant: { title: 'Stimulants', examples: 'Caffeine, nicotine', icon: Zap, color: 'orange' },
  Cannabinoid: { title: 'Cannabinoids', examples: 'Cannabis, CBD', icon: Leaf, color: 'green' },
  Psychedelic: {
    title: 'Psychedelics',
    examples: 'LSD, mushrooms',
    icon: Sparkles,
    color: 'purple',
  },
  Opioid: { title: 'Opioids', examples: 'Codeine, tramadol', icon: Droplet, color: 'pink' },
  Dissociative: {
    title: 'Dissociatives',
    examples: 'Ketamine, nitrous',
    icon: Cloud,
    color: 'teal',
  },
  Entactogen: { title: 'Entactogens', examples: 'MDMA, MDA', icon: Heart, color: 'red' },
  Deliriant: { title: 'Deliriants', examples: 'Datura, nutmeg', icon: Tornado, color: 'brown' },
  Nootropic: { title: 'Nootropics', examples: 'Piracetam, theanine', icon: Brain, color: 'blue' },
  Supplement: {
    title: 'Supplements',
    examples: 'Magnesium, valerian',
    icon: Sprout,
    color: 'olive',
  },
  Other: { title: 'Other', examples: 'Poppers, grapefruit', icon: Shapes, color: 'indigo' },
};
