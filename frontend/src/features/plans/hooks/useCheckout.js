import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { usePlan } from './usePlan';

import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';

function useWaitingStatus() {
  const { receiptQueue } = useAccount();
  const query = useQuery({
    queryKey: ['waitingReceipt'],
    queryFn: receiptQueue.getWaitingStatus,
  });
  const { refetch } = query;
  useEffect(() => receiptQueue.subscribe(() => refetch()), [receiptQueue, refetch]);
  return query;
}

/**
 * Buying and restoring. `outcome` is `activated`, `cancelled`, `pending`, `queued`, `refused`,
 * `nothingToRestore` or absent. `isWaiting` is true while a paid receipt awaits confirmation.
 */
export function useCheckout() {
  const { billing } = useServices();
  const { userId, receiptQueue, syncEngine } = useAccount();
  const offersQuery = useQuery({ queryKey: ['offers'], queryFn: () => billing.getPlans() });
  const waitingQuery = useWaitingStatus();
  const isFree = usePlan().plan === 'free';

  async function buyPlan(planId) {
    const { status, receipt } = await billing.purchase(planId, userId);
    if (!receipt) return status;
    await receiptQueue.submitReceipt(receipt);
    return 'submitted';
  }

  async function restorePurchases() {
    const receipts = await billing.restore(userId);
    if (receipts.length === 0) return 'nothingToRestore';
    const results = await Promise.allSettled(receipts.map(receiptQueue.submitReceipt));
    if (results.every(({ status }) => status === 'rejected')) throw results[0].reason;
    return 'submitted';
  }

  const mutation = useMutation({
    mutationFn: ({ planId }) => (planId ? buyPlan(planId) : restorePurchases()),
    async onSuccess() {
      await waitingQuery.refetch();
      // Sends what the previous plan refused, or schedules the retry of a queued receipt.
      syncEngine.syncNow();
    },
  });
  const isWaiting = Boolean(waitingQuery.data) && !mutation.isPending;

  /** A submitted receipt's outcome comes from the queue, which keeps sending it. */
  function getOutcome() {
    if (isWaiting) return waitingQuery.data;
    if (mutation.data !== 'submitted') return mutation.data;
    return isFree ? 'refused' : 'activated';
  }

  return {
    offersQuery,
    outcome: getOutcome(),
    error: mutation.error,
    isWaiting,
    isBusy: mutation.isPending,
    isBuying: mutation.isPending && Boolean(mutation.variables.planId),
    buyPlan: (planId) => mutation.mutate({ planId }),
    restorePurchases: () => mutation.mutate({}),
  };
}
