import { createBillingTipStore } from '@/api/billingTipStore';
import { createLocalTipStore } from '@/api/local/localTipStore';
import billing from '../../../modules/tip-billing/src/NativeTipBilling';

/** Null in a release build that the billing module is not linked into. */
export function createPhoneTipStore() {
  if (__DEV__) {
    return createLocalTipStore();
  }
  return billing ? createBillingTipStore(billing) : null;
}
