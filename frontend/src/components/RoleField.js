import Eye from 'lucide-react-native/icons/eye';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from './ChoiceField';

const ROLE_ICONS = { worker: HandHeart, recipient: UserRound, viewer: Eye };

export function RoleField(fieldProps) {
  const { t } = useTranslation();
  const options = Object.entries(ROLE_ICONS).map(([role, icon]) => ({
    value: role,
    label: t(`common.role.${role}`),
    description: t(`common.roleDescription.${role}`),
    icon,
  }));

  return <ChoiceField {...fieldProps} options={options} />;
}
