import { renderFacts, renderSection } from './elements';
import { html } from './html';
import { translate } from './wording';

import { formatCents } from '@/domain/money';
import { describeQuantity, formatClaimType, formatDistance } from '@/locales/claimText';

export function renderBilling({ claimLine, fundingType }) {
  if (!claimLine) return null;
  const { itemNumber, claimType, amountCents, distanceM } = claimLine;
  const itemFacts = [
    [translate('billing.item', { context: fundingType }), itemNumber],
    [translate('billing.claimType'), formatClaimType(claimType)],
  ];
  const amount = html`${amountCents !== undefined && html`<b>${formatCents(amountCents)}</b> · `}${describeQuantity(claimLine)}`;
  const amountFacts = [
    [translate('billing.amount'), amount],
    [translate('billing.distance'), distanceM !== undefined && formatDistance(distanceM)],
  ];
  return renderSection(
    translate('billing.heading'),
    html`<div class="columns">
      <div>${renderFacts(itemFacts)}</div>
      <div>${renderFacts(amountFacts)}</div>
    </div>`,
  );
}
