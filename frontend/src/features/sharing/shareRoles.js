import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Heart from 'lucide-react-native/icons/heart';

export const ROLE_ICONS = Object.freeze({ family: Heart, coordinator: BriefcaseBusiness });
