import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { acceptInvitation, declineInvitation } from '../api/teamApi';

import { useConfirmedRequest } from './useConfirmedRequest';
import { useTeamRequest } from './useTeamRequest';

import { useToast } from '@/components/ToastProvider';
import { useAuth } from '@/context/AuthContext';

/** Accepts or declines a received invitation, then closes the screen. */
export function useInvitationResponse({ id, providerName: name }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const { user, updateProfile } = useAuth();
  const sendTeamRequest = useTeamRequest();
  const refusal = useConfirmedRequest('declineInvitation', declineInvitation);
  const acceptance = useMutation({
    mutationFn: async () => {
      await sendTeamRequest(acceptInvitation, id);
      // Only a worker's screens can record for several clients.
      if (user.role !== 'worker') await updateProfile({ role: 'worker' });
    },
    onSuccess: () => showToast(t('team.invitation.accepted', { name })),
  });
  const closeOnSuccess = { onSuccess: () => navigation.goBack() };

  return {
    error: acceptance.error ?? refusal.error,
    hasResponded: [acceptance, refusal].some(({ isPending, isSuccess }) => isPending || isSuccess),
    isAccepting: acceptance.isPending,
    isDeclining: refusal.isPending,
    accept: () => acceptance.mutate(undefined, closeOnSuccess),
    decline: () => refusal.submit({ id, name }, closeOnSuccess),
  };
}
