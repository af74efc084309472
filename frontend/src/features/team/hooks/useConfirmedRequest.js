import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useTeamRequest } from './useTeamRequest';

import { useConfirmation } from '@/components/ConfirmProvider';
import { useToast } from '@/components/ToastProvider';

/**
 * A destructive teamApi call. `submit({id?, name})` asks first, with the wording under
 * `team.<textKey>`, which also holds the toast that follows.
 */
export function useConfirmedRequest(textKey, send) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const sendTeamRequest = useTeamRequest();
  const { mutate, error, isPending, isSuccess } = useMutation({
    mutationFn: ({ id }) => sendTeamRequest(send, id),
    onSuccess: (_, { name }) => showToast(t(`team.${textKey}.done`, { name })),
  });

  async function submit(target, mutateOptions) {
    const isConfirmed = await requestConfirmation({
      title: t(`team.${textKey}.title`, { name: target.name }),
      message: t(`team.${textKey}.message`, { name: target.name }),
      confirmLabel: t(`team.${textKey}.confirm`),
      cancelLabel: t(`team.${textKey}.cancel`),
      isDestructive: true,
    });
    if (isConfirmed) mutate(target, mutateOptions);
  }

  return { submit, error, isPending, isSuccess };
}
