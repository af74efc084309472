import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';

/**
 * A Button that shows a lock while `isLocked`. It then stays enabled, so that it can open Plans.
 * Its label names Pro, or Provider if `feature` is `team`.
 */
export function LockableButton({ isLocked, feature, ...buttonProps }) {
  const { t } = useTranslation();
  const lockProps = isLocked && {
    icon: Lock,
    isDisabled: false,
    'aria-label': t('plans.lockedLabel', { label: buttonProps.label, context: feature }),
  };
  return <Button {...buttonProps} {...lockProps} />;
}
