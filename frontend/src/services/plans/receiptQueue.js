import { isRefusal } from '../api/apiErrors';
import { createEmitter } from '../createEmitter';
import { createLock } from '../storage/createLock';

import { postReceipt } from './receiptsApi';

const STORAGE_KEY = 'receipts';

/**
 * Keeps each store receipt (`{store, token}`) until the server refuses it. Its status is `queued`
 * (not yet answered), `pending` (the store awaits the payment) or `accepted`.
 */
export function createReceiptQueue({ storage, api, profileStore }) {
  const { subscribe, emit } = createEmitter();
  const runExclusive = createLock();

  async function listEntries() {
    return (await storage.read(STORAGE_KEY)) ?? [];
  }

  /** Without a `status`, the receipt is removed. */
  function saveStatus(receipt, status) {
    return runExclusive(async () => {
      const others = (await listEntries()).filter((entry) => entry.receipt.token !== receipt.token);
      await storage.write(STORAGE_KEY, status ? [...others, { receipt, status }] : others);
      emit();
    });
  }

  async function sendReceipt(receipt) {
    try {
      await profileStore.saveServerUser(await postReceipt(api, receipt));
      await saveStatus(receipt, 'accepted');
      return 'accepted';
    } catch (error) {
      if (!isRefusal(error)) return 'queued';
      if (error.code === 'purchase_pending') {
        await saveStatus(receipt, 'pending');
        return 'pending';
      }
      await saveStatus(receipt, null);
      throw error;
    }
  }

  /** Resolves with the receipt's status, or rejects with the server's refusal. */
  async function submitReceipt(receipt) {
    await saveStatus(receipt, 'queued');
    return sendReceipt(receipt);
  }

  /**
   * Resolves to whether the server accepted any. On Free, accepted receipts go again too: the
   * server may have been restored from a backup, or not yet have seen a renewal.
   */
  async function resendReceipts() {
    const isFree = profileStore.getUser().plan === 'free';
    const entries = (await listEntries()).filter(({ status }) => isFree || status !== 'accepted');
    const results = await Promise.allSettled(entries.map(({ receipt }) => sendReceipt(receipt)));
    return results.some(({ value }) => value === 'accepted');
  }

  /** Resolves with the status of a receipt that is still waiting, or with `null`. */
  async function getWaitingStatus() {
    return (await listEntries()).find(({ status }) => status !== 'accepted')?.status ?? null;
  }

  return { submitReceipt, resendReceipts, getWaitingStatus, subscribe };
}
